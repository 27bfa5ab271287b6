import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/Page';
import { goBack } from '../../hooks/navigation';
import { TextSection } from './TextSection';

const SECTION_KEYS = {
  privacy: ['privacy.storage', 'privacy.tracking', 'privacy.sharing', 'privacy.erasure'],
  terms: ['terms.use', 'terms.accuracy', 'terms.billing', 'terms.cancellation'],
} as const;

function LegalPage({ page }: { readonly page: keyof typeof SECTION_KEYS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t(`${page}.title`)} onBack={goBack}>
      {SECTION_KEYS[page].map((key) => (
        <TextSection key={key} title={t(`${key}.title`)} body={t(`${key}.body`)} />
      ))}
    </Page>
  );
}

export function PrivacyScreen(): ReactNode {
  return <LegalPage page="privacy" />;
}

export function TermsScreen(): ReactNode {
  return <LegalPage page="terms" />;
}
