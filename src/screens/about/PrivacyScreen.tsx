import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/Page';
import { goBack } from '../../hooks/navigation';
import { TextSection } from './TextSection';

const SECTIONS = ['storage', 'tracking', 'sharing', 'erasure'] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')} onBack={goBack}>
      {SECTIONS.map((section) => (
        <TextSection
          key={section}
          title={t(`privacy.${section}.title`)}
          body={t(`privacy.${section}.body`)}
        />
      ))}
    </Page>
  );
}
