import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import type { ProgressByTopic } from '../../domain/progress';
import { TOPIC_IDS } from '../../domain/topics';
import { TOPIC_GRADIENTS } from '../../theme/gradients';
import { useTheme } from '../../theme/ThemeContext';
import { SIZES, SPACING } from '../../theme/tokens';

interface TopicBreakdownProps {
  readonly progressByTopic: ProgressByTopic;
}

export function TopicBreakdown({ progressByTopic }: TopicBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();

  const rows = TOPIC_IDS.map((topicId) => ({ topicId, ...progressByTopic[topicId] })).sort(
    (first, second) => second.readCount - first.readCount,
  );
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('progress.topicsTitle')}
      </Text>
      {rows.map(({ topicId, readCount, factCount }) => (
        <View key={topicId} accessible style={layout.row}>
          <Thumbnail topicId={topicId} size={SIZES.smallThumbnail} />
          <View style={styles.details}>
            <View style={layout.wrappingRow}>
              <Text variant="row" style={layout.grow}>
                {t(`topics.${topicId}`)}
              </Text>
              <Text variant="caption" color="secondaryText">
                {t('common.countOfTotal', { value: readCount, total: factCount })}
              </Text>
            </View>
            <ProgressBar
              value={readCount}
              maxValue={factCount}
              // The topic colours are too dark to see on Ink's cards.
              fillColor={colorScheme === 'dark' ? colors.primary : TOPIC_GRADIENTS[topicId][0]}
              trackColor={colors.background}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: SPACING.xs },
});
