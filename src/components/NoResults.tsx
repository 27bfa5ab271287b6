import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../catalogue/interfaceEmoji';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function NoResults({ onClear }: { readonly onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      emoji={INTERFACE_EMOJI.magnifier}
      glow="blue"
      size={80}
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage')}
    >
      <Button variant="secondary" label={t('search.restart')} onPress={onClear} />
    </EmptyState>
  );
}
