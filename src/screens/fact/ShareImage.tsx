import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFactEmoji } from '../../catalogue/getFactEmoji';
import { BrandMark } from '../../components/BrandMark';
import { Chip } from '../../components/Chip';
import { FactText } from '../../components/FactText';
import { FlexibleIllustration } from '../../components/FlexibleIllustration';
import { layout } from '../../components/layout';
import { FontScalingContext, Text } from '../../components/Text';
import { TopicSurface } from '../../components/TopicSurface';
import { APP_NAME, SHARE_IMAGE_SIZE } from '../../config/app';
import { type AnyFact, isUserFact } from '../../domain/fact';
import { getDisplayUrl } from '../../domain/sourceUrl';
import { useLanguage } from '../../i18n/LanguageProvider';
import { SPACING } from '../../theme/tokens';
import { getFactVariant } from '../../theme/typography';

/** In points, before scaling to `SHARE_IMAGE_SIZE`. */
export const SHARE_LAYOUT_WIDTH = 400;
export const SHARE_ASPECT_RATIO = SHARE_IMAGE_SIZE.width / SHARE_IMAGE_SIZE.height;

const COMPACT_TEXT_LENGTH = 200;
const MAX_LINE_COUNT = 12;

interface ShareImageProps {
  readonly fact: AnyFact;
  /** Called once the layout is finished and the illustration is drawn. */
  readonly onReady: () => void;
}

/** The card as others receive it. A share carries no text, so the source line is in the image. */
export function ShareImage({ fact, onReady }: ShareImageProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const sourceName = isUserFact(fact)
    ? (fact.sourceTitle ?? t('share.userPublisher'))
    : fact.publisher;
  return (
    <FontScalingContext value={false}>
      <TopicSurface topicId={fact.topicId} style={[styles.card, { direction: 'ltr' }]}>
        <View style={styles.spreadRow}>
          <Chip label={t(`topics.${fact.topicId}`)} />
          <View style={[layout.row, styles.wordmark]}>
            <BrandMark size={30} />
            <FactText text={APP_NAME} variant="button" color="onGradient" />
          </View>
        </View>
        <FlexibleIllustration emoji={getFactEmoji(fact)} onSettled={onReady} />
        <FactText
          text={fact.text}
          variant={
            fact.text.length > COMPACT_TEXT_LENGTH ? 'compactFact' : getFactVariant(fact.text)
          }
          color="onGradient"
          numberOfLines={MAX_LINE_COUNT}
          adjustsFontSizeToFit
        />
        <View>
          <View style={styles.spreadRow}>
            <FactText
              text={sourceName}
              variant="chip"
              color="onGradient"
              numberOfLines={2}
              style={layout.shrink}
            />
            {!isUserFact(fact) && (
              <Text variant="footnote" color="onGradientSecondary" style={layout.fixed}>
                {t('fact.checked', { date: formatDate(fact.checkedAt, 'medium') })}
              </Text>
            )}
          </View>
          {fact.sourceUrl !== undefined && (
            <FactText
              text={getDisplayUrl(fact.sourceUrl)}
              variant="footnote"
              color="onGradientSecondary"
              numberOfLines={3}
            />
          )}
        </View>
      </TopicSurface>
    </FontScalingContext>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: 0, padding: SPACING.xxl, gap: SPACING.md },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  wordmark: { gap: 6 },
});
