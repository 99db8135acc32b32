import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION } from '@/theme/motion';

interface SlidingPillProps extends PropsWithChildren {
  selectedIndex: number;
  slotCount: number;
}

function AnimatedSlot({
  width,
  offset,
  children,
}: PropsWithChildren<{ width: number; offset: number }>): ReactElement {
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(offset, TRANSITION) }] }),
    [offset],
  );
  return <Animated.View style={[{ width, height: '100%' }, slideStyle]}>{children}</Animated.View>;
}

/** Divides its parent into equal slots, and slides `children` behind the selected one. */
export function SlidingPill({
  selectedIndex,
  slotCount,
  children,
}: SlidingPillProps): ReactElement {
  const [totalWidth, setTotalWidth] = useState(0);
  const slotWidth = totalWidth / slotCount;
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setTotalWidth(nativeEvent.layout.width)}
    >
      {totalWidth > 0 && selectedIndex >= 0 && (
        <AnimatedSlot width={slotWidth} offset={slotWidth * selectedIndex}>
          {children}
        </AnimatedSlot>
      )}
    </View>
  );
}
