import { router } from 'expo-router';

/** A screen opened by a deep link may have nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs. */
export function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
}

export function openToday(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

export function openFact(factId: string): void {
  router.navigate({ pathname: '/fact/[factId]', params: { factId } });
}

/** Without `factId`, opens an empty editor. */
export function openEditor(factId?: string): void {
  router.navigate({ pathname: '/editor', params: { factId } });
}
