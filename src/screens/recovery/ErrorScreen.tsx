import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenBody } from '../../components/Screen';
import { useCopyText } from '../../hooks/useCopyText';

interface ErrorScreenProps {
  readonly error: Error;
  readonly onRetry: () => void;
}

export function ErrorScreen({ error, onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          emoji={INTERFACE_EMOJI.toolbox}
          title={t('errors.renderTitle')}
          message={t('errors.renderMessage')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
          <Button
            variant="plain"
            label={t('errors.copyDetails')}
            onPress={() => copyText(error.stack ?? error.message)}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
