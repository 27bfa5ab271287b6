import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLanguage } from '../i18n/LanguageProvider';
import { layout } from './layout';

const SPRING = { duration: 320, dampingRatio: 0.86 };
const ACTIVATION_DISTANCE = 14;
/** The fraction of the screen's width that a swipe, with its momentum, must cover. */
const SWIPE_THRESHOLD = 0.25;
const MOMENTUM_SECONDS = 0.12;
/** How far a card follows a drag towards a side that has no card. */
const BLOCKED_DRAG_FACTOR = 0.15;
const MAX_ROTATION_DEGREES = 5;

interface DeckSlotProps {
  readonly index: number;
  readonly isCurrent: boolean;
  /** The fractional index that is centred on screen. */
  readonly position: SharedValue<number>;
  /** The horizontal distance to the next card; negative in a right-to-left layout. */
  readonly stride: number;
  readonly children: ReactNode;
}

function DeckSlot({ index, isCurrent, position, stride, children }: DeckSlotProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = index - position.get();
    return {
      opacity: interpolate(Math.abs(offset), [0.85, 1], [1, 0], 'clamp'),
      transform: [
        { translateX: offset * stride },
        { rotate: `${offset * Math.sign(stride) * MAX_ROTATION_DEGREES}deg` },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, !isCurrent && styles.inactive, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface CardDeckProps<Item> {
  readonly items: readonly Item[];
  readonly index: number;
  readonly renderCard: (item: Item, isCurrent: boolean) => ReactNode;
  readonly onNext?: () => void;
  readonly onPrevious?: () => void;
}

/** Shows `items[index]`, follows a horizontal drag, and springs to each new `index`. */
export function CardDeck<Item extends { readonly id: string }>({
  items,
  index,
  renderCard,
  onNext,
  onPrevious,
}: CardDeckProps<Item>): ReactNode {
  const { width } = useWindowDimensions();
  const stride = useLanguage().direction === 'rtl' ? -width : width;
  const position = useSharedValue(index);

  useEffect(() => position.set(withSpring(index, SPRING)), [index, position]);

  const panGesture = Gesture.Pan()
    .enabled(Boolean(onNext ?? onPrevious))
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const progress = -translationX / stride;
      const onSwipe = progress > 0 ? onNext : onPrevious;
      position.set(index + (onSwipe ? progress : progress * BLOCKED_DRAG_FACTOR));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const progress = -(translationX + velocityX * MOMENTUM_SECONDS) / stride;
      const onSwipe = progress > 0 ? onNext : onPrevious;
      if (isCompleted && onSwipe && Math.abs(progress) > SWIPE_THRESHOLD) {
        position.set(withSpring(index + Math.sign(progress), SPRING));
        scheduleOnRN(onSwipe);
      } else {
        position.set(withSpring(index, SPRING));
      }
    });

  const firstIndex = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={layout.fill}>
        {items.slice(firstIndex, index + 2).map((item, offset) => {
          const isCurrent = firstIndex + offset === index;
          return (
            <DeckSlot
              key={item.id}
              index={firstIndex + offset}
              isCurrent={isCurrent}
              position={position}
              stride={stride}
            >
              {renderCard(item, isCurrent)}
            </DeckSlot>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
});
