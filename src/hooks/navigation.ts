import { router } from 'expo-router';

/** A screen opened by a deep link may have nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs. `canDismiss` is false after a launch by deep link. */
export function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.dismissTo('/');
}

export function openToday(): void {
  const isAboveTabs = router.canDismiss();
  router.dismissTo('/');
  // `dismissTo` does not switch tabs when no screen is above them.
  if (!isAboveTabs) router.navigate('/');
}

export function openFact(factId: string): void {
  router.navigate({ pathname: '/fact/[factId]', params: { factId } });
}

/** Without `factId`, opens an empty editor. */
export function openEditor(factId?: string): void {
  router.navigate({ pathname: '/editor', params: { factId } });
}
