import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const SPRING = { duration: 150, dampingRatio: 0.8 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<PressableProps, 'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> & {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every tappable control. It is a button unless `role` says otherwise. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, scaleStyle]}
    />
  );
}
