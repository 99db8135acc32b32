import type { ReactElement } from 'react';
import { View } from 'react-native';

interface SkeletonProps {
  /** The height of each card of the final layout. */
  heights: number[];
}

export function Skeleton({ heights }: SkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {heights.map((height, index) => (
        <View key={index} className="rounded-2xl bg-secondary" style={{ height }} />
      ))}
    </View>
  );
}
