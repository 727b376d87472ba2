import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<PressableProps, 'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> & {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every tappable control. It is a button unless `role` says otherwise. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed ? styles.pressed : styles.released, !isMotionReduced && styles.transition]}
    />
  );
}

const styles = css.create({
  released: { transform: [{ scale: 1 }] },
  pressed: { transform: [{ scale: 0.97 }] },
  // An animated style would start a worklet for each of the hundreds of controls as it mounts.
  transition: { transitionProperty: 'transform', transitionDuration: 120, transitionTimingFunction: 'ease-out' },
});
