import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureList } from '../../components/FeatureList';

export function ProFeatures(): ReactNode {
  const { t } = useTranslation();
  return (
    <FeatureList
      iconColor="proText"
      features={[
        { icon: 'bookOpen', label: t('paywall.features.explore') },
        { icon: 'target', label: t('paywall.features.practice') },
        { icon: 'search', label: t('search.everyFact') },
        { icon: 'bookmark', label: t('paywall.features.saves') },
      ]}
    />
  );
}
