import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { layout, useIsCompact } from '../../components/layout';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useTheme } from '../../theme/ThemeContext';
import { DURATIONS_MS } from '../../theme/tokens';

const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 8, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ScoreRingProps {
  readonly score: number;
  readonly total: number;
}

export function ScoreRing({ score, total }: ScoreRingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useLanguage();
  const isCompact = useIsCompact();
  const size = isCompact ? 120 : 176;
  const fraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  useEffect(
    () => fraction.set(withTiming(score / total, { duration: DURATIONS_MS.celebration })),
    [fraction, score, total],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('quiz.score', { value: score, total })}
      style={[layout.center, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors.border} />
          {score > 0 && (
            <AnimatedCircle
              {...RING}
              stroke={colors.success}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text variant={isCompact ? 'title' : 'display'} allowFontScaling={false}>
        {formatNumber(score)}/{formatNumber(total)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '-90deg' }] },
});
