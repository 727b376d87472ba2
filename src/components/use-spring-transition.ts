import { css, cubicBezier, useReducedMotion } from 'react-native-reanimated';

const styles = css.create({
  // The curve overshoots once, as a damped spring does. `withSpring` would start a worklet for each control.
  spring: {
    transitionProperty: 'transform',
    transitionDuration: 220,
    transitionTimingFunction: cubicBezier(0.3, 1.3, 0.5, 1),
  },
});

/** The style that springs an animated view to each new `transform`, unless the member has reduced motion. */
export function useSpringTransition(): typeof styles.spring | undefined {
  return useReducedMotion() ? undefined : styles.spring;
}
