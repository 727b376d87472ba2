import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSpringTransition } from './use-spring-transition';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<PressableProps, 'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> & {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every tappable control. It is a button unless `role` says otherwise. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const springTransition = useSpringTransition();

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
      style={[style, isPressed && styles.pressed, springTransition]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }] },
});
