import type { PropsWithChildren } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 90;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.05;
/** The view follows the finger this much in a direction that has no action. */
const RESISTANCE_FACTOR = 0.15;

type Props = PropsWithChildren<{
  testID: string;
  onSwipeLeft?: () => void;
  onSwipeRight?: () => void;
}>;

/** Follows a horizontal drag, and leaves vertical ones to the list around it. */
export function SwipeableView({ testID, onSwipeLeft, onSwipeRight, children }: Props) {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const onSwipe = translationX < 0 ? onSwipeLeft : onSwipeRight;
      offset.set(onSwipe ? translationX : translationX * RESISTANCE_FACTOR);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      const onSwipe = distance < 0 ? onSwipeLeft : onSwipeRight;
      if (isCompleted && onSwipe && Math.abs(distance) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe);
      }
      offset.set(withTiming(0, { duration: 180 }));
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View testID={testID} style={animatedStyle}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
