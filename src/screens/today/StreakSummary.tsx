import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import type { Streak } from '../../domain/streak';
import { DURATIONS_MS, SPACING } from '../../theme/tokens';

/** The current and best streak, rising into place. */
export function StreakSummary({ streak }: { readonly streak: Streak }): ReactNode {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.lg }],
  }));

  useEffect(() => progress.set(withTiming(1, { duration: DURATIONS_MS.celebration })), [progress]);

  return (
    <Animated.View style={[styles.line, riseStyle]}>
      <Text variant="button" color="accent" isCentered>
        {t('today.streak', { count: streak.current })}
      </Text>
      <Text variant="chip" color="secondaryText" isCentered>
        {t('today.bestStreak', { value: streak.best })}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
});
