import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FactText } from '../../components/FactText';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Dialog } from '../../components/overlay/Dialog';
import { Text } from '../../components/Text';
import { findFact } from '../../domain/fact';
import type { FlagReport } from '../../domain/flags';
import { useCopyText } from '../../hooks/useCopyText';
import { deleteFlag, getFlagMessage } from '../../store/actions/flags';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { useSendFlag } from './useSendFlag';

export function QueuedFlagCard({ report }: { readonly report: FlagReport }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const sendFlag = useSendFlag();
  const copyText = useCopyText();
  const fact = useAppState((state) => findFact(state, report.factId));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function copyReport(): void {
    const { subject, body } = getFlagMessage(store, report);
    void copyText([store.services.buildInfo.flagEmail, subject, body].filter(Boolean).join('\n\n'));
  }

  return (
    <Card>
      <View style={layout.wrappingRow}>
        <Text variant="strong" style={layout.grow}>
          {t(`flag.reasons.${report.reason}`)}
        </Text>
        <Chip label={t('flagQueue.queued')} fill="accentTint" color="accent" />
      </View>
      <FactText
        text={fact?.text ?? report.factId}
        variant="note"
        color="secondaryText"
        numberOfLines={3}
      />
      {report.note !== '' && <FactText text={report.note} variant="row" />}
      <View style={layout.wrappingRow}>
        <IconButton
          icon="trash"
          color="error"
          label={t('flagQueue.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
        <IconButton icon="copy" label={t('flagQueue.copy')} onPress={copyReport} />
        <Button
          variant="secondary"
          label={t('flag.send')}
          onPress={() => sendFlag(report)}
          style={layout.grow}
        />
      </View>
      {isConfirmingDelete && (
        <Dialog
          title={t('flagQueue.deleteTitle')}
          message={t('flagQueue.deleteMessage')}
          confirmButton={{
            variant: 'destructive',
            label: t('common.delete'),
            onPress: () => deleteFlag(store, report),
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Card>
  );
}
