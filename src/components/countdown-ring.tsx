import { useEffect } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  fraction: number;
  size: number;
  strokeWidth: number;
  color: ColorName;
  trackColor?: ColorName;
  /** Moves the arc evenly between two seconds. That redraws it in every frame, which only a large ring shows. */
  isAnimated?: boolean;
};

/** `fraction` changes once a second. */
export function CountdownRing({ fraction, size, strokeWidth, color, trackColor = color, isAnimated }: Props) {
  const colors = useColors();
  const centre = size / 2;
  const ring = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  const shownFraction = useSharedValue(fraction);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - shownFraction.get()) }));

  useEffect(() => {
    shownFraction.set(isAnimated ? withTiming(fraction, { duration: 1000, easing: Easing.linear }) : fraction);
  }, [fraction, isAnimated, shownFraction]);

  return (
    <Svg aria-hidden width={size} height={size} style={{ flexShrink: 0 }}>
      <Circle {...ring} stroke={colors[trackColor]} strokeOpacity={0.2} />
      <AnimatedCircle
        {...ring}
        stroke={colors[color]}
        strokeLinecap="round"
        strokeDasharray={circumference}
        transform={`rotate(-90 ${centre} ${centre})`}
        animatedProps={arcProps}
      />
    </Svg>
  );
}
