import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Dialog } from '../../components/overlay/Dialog';
import { DiscardDialog } from '../../components/overlay/DiscardDialog';
import { useToast } from '../../components/overlay/ToastProvider';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { getVisibleTopicIds, TOPIC_IDS } from '../../domain/topics';
import { getDraftContent } from '../../domain/userFactDraft';
import { goBack, returnToTabs } from '../../hooks/navigation';
import { deleteUserFact, putUserFact } from '../../store/actions/userFacts';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { DraftFields } from './DraftFields';
import { TopicField } from './TopicField';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraftForm } from './useDraftForm';

export function EditorScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const params = useLocalSearchParams<{ factId?: string }>();
  const [originalFact] = useState(() => store.getState().userFacts.get(params.factId ?? ''));
  const [factId] = useState(() => originalFact?.id ?? store.services.createUuid());
  const initialTopicId = useAppState(
    (state) => originalFact?.topicId ?? getVisibleTopicIds(state.topics)[0] ?? TOPIC_IDS[0],
  );
  const [topicId, setTopicId] = useState(initialTopicId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useDraftForm(originalFact);
  const discardGuard = useDiscardGuard(form.hasChanges || topicId !== initialTopicId);

  function saveDraft(): void {
    if (!form.validateForm()) return;
    putUserFact(store, factId, getDraftContent(form.draft, topicId));
    showToast({ message: t(originalFact ? 'editor.updatedToast' : 'editor.createdToast') });
    discardGuard.allowNavigation();
    goBack();
  }

  function deleteFact(): void {
    deleteUserFact(store, factId);
    showToast({ message: t('editor.deletedToast') });
    discardGuard.allowNavigation();
    returnToTabs();
  }

  return (
    <Screen>
      <NavigationHeader
        isTask
        title={t(originalFact ? 'editor.editTitle' : 'editor.newTitle')}
        onBack={goBack}
        action={
          originalFact && (
            <IconButton
              icon="trash"
              color="error"
              label={t('editor.delete')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )
        }
      />
      <ScreenBody>
        <TopicField topicId={topicId} onChange={setTopicId} />
        <DraftFields form={form} />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('editor.save')} onPress={saveDraft} />
      </ScreenFooter>
      {isConfirmingDelete && (
        <Dialog
          title={t('editor.deleteTitle')}
          message={t('editor.deleteMessage')}
          confirmButton={{ variant: 'destructive', label: t('common.delete'), onPress: deleteFact }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      {discardGuard.dialogProps && <DiscardDialog {...discardGuard.dialogProps} />}
    </Screen>
  );
}
