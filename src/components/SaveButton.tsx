import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from './Icon';
import { RoundButton } from './IconButton';

interface SaveButtonProps {
  readonly isSaved: boolean;
  readonly isPlain?: boolean;
  readonly onPress: () => void;
}

export function SaveButton({ isSaved, isPlain, onPress }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const unsavedColor = isPlain ? 'secondaryText' : 'text';

  function handlePress(): void {
    if (!isSaved) scale.set(withSequence(withTiming(1.35, { duration: 110 }), withSpring(1)));
    onPress();
  }

  return (
    <RoundButton
      label={t(isSaved ? 'fact.unsave' : 'fact.save')}
      isPlain={isPlain}
      onPress={handlePress}
    >
      <Animated.View style={scaleStyle}>
        <Icon name="bookmark" color={isSaved ? 'accent' : unsavedColor} isFilled={isSaved} />
      </Animated.View>
    </RoundButton>
  );
}
