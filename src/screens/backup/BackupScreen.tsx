import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { HeroIllustration } from '../../components/HeroIllustration';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PinnedNotice } from '../../components/PinnedNotice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { goBack } from '../../hooks/navigation';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { exportBackup } from '../../store/actions/backup';
import { useAppStore, useStateSlice } from '../../store/StoreContext';
import { DataSummary } from './DataSummary';
import { RestoreButton } from './RestoreButton';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const data = useStateSlice('days', 'saved', 'userFacts');
  const exportTask = useAsyncTask(() => exportBackup(store));
  return (
    <Screen>
      <NavigationHeader title={t('backup.title')} onBack={goBack} />
      <ScreenBody>
        <HeroIllustration emoji={INTERFACE_EMOJI.package} size={88} />
        <Text role="heading" variant="heading" isCentered>
          {t('backup.heading')}
        </Text>
        <Text color="secondaryText" isCentered>
          {t('backup.intro')}
        </Text>
        <SectionLabel>{t('backup.currentData')}</SectionLabel>
        <DataSummary data={data} />
        <Text variant="caption" color="secondaryText">
          {t('backup.subscriptionNote')}
        </Text>
      </ScreenBody>
      <ScreenFooter>
        {exportTask.hasFailed && <PinnedNotice tone="error" message={t('backup.exportFailed')} />}
        <Button label={t('backup.export')} isBusy={exportTask.isRunning} onPress={exportTask.run} />
        <RestoreButton variant="secondary" />
      </ScreenFooter>
    </Screen>
  );
}
