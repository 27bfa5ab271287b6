import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Sheet, SheetBody } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { type AnyFact, getTextWithSource, isUserFact } from '../../domain/fact';
import { openEditor } from '../../hooks/navigation';
import { useCopyText } from '../../hooks/useCopyText';
import { setFactReduced, setTopicHidden } from '../../store/actions/topics';
import { useAppState, useAppStore } from '../../store/StoreContext';

interface FactMenuSheetProps {
  readonly fact: AnyFact;
  readonly onFlag: () => void;
  readonly onClose: () => void;
}

export function FactMenuSheet({ fact, onFlag, onClose }: FactMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const copyText = useCopyText();
  const { hidden, reducedFactIds } = useAppState((state) => state.topics[fact.topicId]);
  const isReduced = reducedFactIds.includes(fact.id);
  const topic = t(`topics.${fact.topicId}`);

  function closeWithUndo(message: string, undo: () => void): void {
    onClose();
    showToast({ message, action: { label: t('common.undo'), onPress: undo } });
  }

  function toggleReduced(): void {
    setFactReduced(store, fact, !isReduced);
    closeWithUndo(t(isReduced ? 'menu.unreducedToast' : 'menu.reducedToast', { topic }), () =>
      setFactReduced(store, fact, isReduced),
    );
  }

  function toggleHidden(): void {
    setTopicHidden(store, fact.topicId, !hidden);
    closeWithUndo(t(hidden ? 'menu.shownToast' : 'menu.hiddenToast', { topic }), () =>
      setTopicHidden(store, fact.topicId, hidden),
    );
  }

  function copyFact(): void {
    onClose();
    void copyText(getTextWithSource(fact));
  }

  function editFact(): void {
    onClose();
    openEditor(fact.id);
  }

  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      <SheetBody>
        <View>
          <ListRow
            label={t(isReduced ? 'menu.unreduce' : 'menu.reduce')}
            caption={isReduced ? undefined : t('menu.reduceCaption')}
            leading={<IconBadge icon="thumbsDown" color="indigo" />}
            onPress={toggleReduced}
          />
          <ListRow
            label={t(hidden ? 'menu.showTopic' : 'menu.hideTopic')}
            caption={topic}
            leading={<IconBadge icon={hidden ? 'eye' : 'eyeOff'} color="slate" />}
            onPress={toggleHidden}
          />
          <ListRow
            label={t('menu.copy')}
            caption={t('menu.copyCaption')}
            leading={<IconBadge icon="copy" color="teal" />}
            onPress={copyFact}
          />
          {isUserFact(fact) ? (
            <ListRow
              label={t('fact.edit')}
              leading={<IconBadge icon="pencil" color="orange" />}
              onPress={editFact}
            />
          ) : (
            <ListRow
              label={t('menu.flag')}
              caption={t('menu.flagCaption')}
              leading={<IconBadge icon="flag" color="red" />}
              onPress={onFlag}
            />
          )}
        </View>
      </SheetBody>
    </Sheet>
  );
}
