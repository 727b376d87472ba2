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
  // A screen mounts up to a hundred controls, so each registers its transition only when it is first pressed.
  const [pressState, setPressState] = useState<'pressed' | 'released'>();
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
      onPressIn={() => setPressState('pressed')}
      onPressOut={() => setPressState('released')}
      style={[style, pressState && [styles[pressState], springTransition]]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }] },
  released: { transform: [{ scale: 1 }] },
});
