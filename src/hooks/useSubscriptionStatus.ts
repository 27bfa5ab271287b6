import { useTranslation } from 'react-i18next';

import { isInGracePeriod } from '../domain/entitlement';
import { useServices } from '../services/ServicesContext';
import { useAppState } from '../store/StoreContext';
import { useFormatTimestamp } from './useFormatTimestamp';

/** The plan and its end date, as in "Weekly · Trial ends 11 Jan". Undefined for a free user. */
export function useSubscriptionStatus(): string | undefined {
  const { t } = useTranslation();
  const formatTimestamp = useFormatTimestamp();
  const isPro = useAppState((state) => state.isPro);
  const { clock } = useServices();
  const isUnverified = useAppState((state) => isInGracePeriod(state.entitlement, clock.getNow()));
  const { plan, inTrial, willRenew, expiresAt } = useAppState((state) => state.entitlement);
  if (!isPro || plan === 'none' || expiresAt === null) return undefined;

  if (isUnverified) return t('subscription.unverified');
  const renewalKey = inTrial ? 'subscription.trialEnds' : 'subscription.renews';
  const period = t(willRenew ? renewalKey : 'subscription.ends', {
    date: formatTimestamp(expiresAt),
  });
  return `${t(`paywall.plans.${plan}.name`)} · ${period}`;
}
