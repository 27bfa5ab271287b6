import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/Screen';
import { openEditor, openToday } from '../../hooks/navigation';

const EMOJI_BY_SEGMENT = {
  saved: INTERFACE_EMOJI.bookmark,
  history: INTERFACE_EMOJI.books,
  userFacts: INTERFACE_EMOJI.bulb,
};

export function EmptySegment({
  segment,
}: {
  readonly segment: keyof typeof EMOJI_BY_SEGMENT;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <EmptyState
        emoji={EMOJI_BY_SEGMENT[segment]}
        title={t(`library.${segment}.emptyTitle`)}
        message={t(`library.${segment}.emptyMessage`)}
      >
        {segment === 'userFacts' ? (
          <Button label={t('library.write')} onPress={() => openEditor()} />
        ) : (
          <Button label={t('library.openToday')} onPress={openToday} />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
