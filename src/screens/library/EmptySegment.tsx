import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/Screen';

const EMOJI_BY_SEGMENT = {
  saved: INTERFACE_EMOJI.bookmark,
  history: INTERFACE_EMOJI.books,
  userFacts: INTERFACE_EMOJI.bulb,
};

interface EmptySegmentProps {
  readonly segment: keyof typeof EMOJI_BY_SEGMENT;
  readonly onAction: () => void;
}

export function EmptySegment({ segment, onAction }: EmptySegmentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <EmptyState
        emoji={EMOJI_BY_SEGMENT[segment]}
        title={t(`library.${segment}.emptyTitle`)}
        message={t(`library.${segment}.emptyMessage`)}
      >
        <Button
          label={t(segment === 'userFacts' ? 'library.write' : 'library.openToday')}
          onPress={onAction}
        />
      </EmptyState>
    </ScreenBody>
  );
}
