import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProBanner } from '../../components/ProBanner';
import { APP_NAME, PRO_NAME } from '../../config/app';
import { useSubscriptionStatus } from '../../hooks/useSubscriptionStatus';
import { useSystemSettings } from '../../hooks/useSystemSettings';

const PRODUCT_NAME = `${APP_NAME} ${PRO_NAME}`;

export function SubscriptionBanner(): ReactNode {
  const { t } = useTranslation();
  const { openSubscriptionSettings } = useSystemSettings();
  const status = useSubscriptionStatus();
  if (status === undefined) {
    return (
      <ProBanner
        label={PRODUCT_NAME}
        caption={t('subscription.upsell')}
        onPress={() => router.navigate('/paywall')}
      />
    );
  }
  return (
    <ProBanner
      label={PRODUCT_NAME}
      caption={`${status}\n${t('subscription.manage')}`}
      onPress={openSubscriptionSettings}
    />
  );
}
