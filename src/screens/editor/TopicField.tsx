import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkRow, RadioRow, RowGroup } from '../../components/ListRow';
import { Sheet, SheetBody } from '../../components/overlay/Sheet';
import { Thumbnail } from '../../components/Thumbnail';
import { TOPIC_IDS, type TopicId } from '../../domain/topics';
import { useAppState } from '../../store/StoreContext';
import { SIZES } from '../../theme/tokens';

interface TopicFieldProps {
  readonly topicId: TopicId;
  readonly onChange: (topicId: TopicId) => void;
}

export function TopicField({ topicId, onChange }: TopicFieldProps): ReactNode {
  const { t } = useTranslation();
  const isHidden = useAppState((state) => state.topics[topicId].hidden);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTopic(selectedId: TopicId): void {
    onChange(selectedId);
    setIsSheetOpen(false);
  }

  return (
    <RowGroup>
      <LinkRow
        label={t('editor.topic')}
        value={t(`topics.${topicId}`)}
        caption={isHidden ? t('editor.hiddenTopicHint') : undefined}
        leading={<Thumbnail topicId={topicId} size={SIZES.smallThumbnail} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('editor.topic')} onClose={() => setIsSheetOpen(false)}>
          <SheetBody>
            <View role="radiogroup">
              {TOPIC_IDS.map((id) => (
                <RadioRow
                  key={id}
                  label={t(`topics.${id}`)}
                  leading={<Thumbnail topicId={id} size={SIZES.smallThumbnail} />}
                  isChecked={id === topicId}
                  onPress={() => selectTopic(id)}
                />
              ))}
            </View>
          </SheetBody>
        </Sheet>
      )}
    </RowGroup>
  );
}
