import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenBody } from '../../components/Screen';
import { useCopyText } from '../../hooks/useCopyText';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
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
          <Button label={t('common.retry')} onPress={retry} />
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
