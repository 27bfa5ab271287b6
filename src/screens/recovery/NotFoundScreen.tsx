import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenBody } from '../../components/Screen';
import { goBack } from '../../hooks/navigation';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          emoji={INTERFACE_EMOJI.compass}
          title={t('errors.notFoundTitle')}
          message={t('errors.notFoundMessage')}
        >
          <Button label={t('common.back')} onPress={goBack} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
