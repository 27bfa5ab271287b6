import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/Page';
import { goBack } from '../../hooks/navigation';
import { TextSection } from './TextSection';

const SECTIONS = ['use', 'accuracy', 'billing', 'cancellation'] as const;

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('terms.title')} onBack={goBack}>
      {SECTIONS.map((section) => (
        <TextSection
          key={section}
          title={t(`terms.${section}.title`)}
          body={t(`terms.${section}.body`)}
        />
      ))}
    </Page>
  );
}
