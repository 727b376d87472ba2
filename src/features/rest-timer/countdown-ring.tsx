import { useEffect } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/hooks/use-colors';

const VIEW_SIZE = 52;
const CENTRE = VIEW_SIZE / 2;
const STROKE_WIDTH = 7;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `fraction` changes once a second, and the arc moves evenly between its values. */
export function CountdownRing({ fraction, size }: { fraction: number; size: number }) {
  const colors = useColors();
  const shownFraction = useSharedValue(fraction);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - shownFraction.get()) }));

  useEffect(() => {
    shownFraction.set(withTiming(fraction, { duration: 1000, easing: Easing.linear }));
  }, [fraction, shownFraction]);

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`} style={{ flexShrink: 0 }}>
      <Circle {...RING} stroke={colors.onTabBar} strokeOpacity={0.2} />
      <AnimatedCircle
        {...RING}
        stroke={colors.primary}
        strokeLinecap="round"
        strokeDasharray={CIRCUMFERENCE}
        transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
        animatedProps={arcProps}
      />
    </Svg>
  );
}
