import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getFactEmoji } from '../../catalogue/getFactEmoji';
import { layout } from '../../components/layout';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useFactLanguage } from '../../components/useFactLanguage';
import { DAILY_SET_SIZE } from '../../domain/dailyPick';
import type { AnyFact } from '../../domain/fact';
import { openFact } from '../../hooks/navigation';
import { SIZES, SPACING } from '../../theme/tokens';

function FactThumbnail({ fact }: { readonly fact: AnyFact }): ReactNode {
  const language = useFactLanguage(fact);
  const rowWidth = Math.min(useWindowDimensions().width, SIZES.maxContentWidth) - 2 * SPACING.lg;
  const size = (rowWidth + SPACING.md) / DAILY_SET_SIZE - SPACING.md;
  return (
    <Touchable label={fact.text} accessibilityLanguage={language} onPress={() => openFact(fact.id)}>
      <Thumbnail topicId={fact.topicId} emoji={getFactEmoji(fact)} size={size} />
    </Touchable>
  );
}

export function FactThumbnails({ facts }: { readonly facts: readonly AnyFact[] }): ReactNode {
  return (
    <View style={layout.row}>
      {facts.map((fact) => (
        <FactThumbnail key={fact.id} fact={fact} />
      ))}
    </View>
  );
}
