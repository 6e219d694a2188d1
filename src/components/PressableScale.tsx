import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION } from '@/design/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** A button that shrinks while pressed. With Reduce Motion, Reanimated skips to the end value. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateTo = (value: number) => scale.set(withTiming(value, { duration: MOTION.shortMs }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateTo(MOTION.pressScale)}
      onPressOut={() => animateTo(1)}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
