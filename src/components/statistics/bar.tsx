import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import { TRANSITION } from '@/theme/motion';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const HEIGHT = 10;
const RADIUS = HEIGHT / 2;

interface BarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Draws the whole remainder, for a share. Without it, only a dot marks a zero. */
  hasTrack?: boolean;
}

/** Decorative: the row around it states the value. */
export function Bar({ fraction, hasTrack }: BarProps): ReactElement {
  const { colors } = useTheme();
  const [totalWidth, setTotalWidth] = useState(0);
  const targetWidth = fraction > 0 ? Math.max(HEIGHT, fraction * totalWidth) : 0;
  const width = useSharedValue(0);
  useEffect(() => width.set(withTiming(targetWidth, TRANSITION)), [width, targetWidth]);
  // The first frame's timestamp can precede the animation's start, which eases below 0.
  const animatedProps = useAnimatedProps(() => ({ width: Math.max(0, width.get()) }), [width]);

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setTotalWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        <Rect
          width={hasTrack ? '100%' : HEIGHT}
          height={HEIGHT}
          rx={RADIUS}
          fill={colors.secondary}
        />
        <AnimatedRect
          animatedProps={animatedProps}
          height={HEIGHT}
          rx={RADIUS}
          fill={colors.primary}
        />
      </Svg>
    </View>
  );
}
