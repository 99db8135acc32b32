import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Artwork } from '@/theme/artwork';
import { PATTERN_PATHS } from '@/theme/cover-patterns';

/** Fills its parent with a colour and a pattern. */
export const CoverArt = memo(function CoverArt({ color, pattern }: Artwork): ReactElement {
  const { faint, strong } = PATTERN_PATHS[pattern];
  return (
    <View className="absolute inset-0" style={{ backgroundColor: color }}>
      <Svg width="100%" height="100%" viewBox="0 0 120 120" preserveAspectRatio="xMidYMid slice">
        <Path d={faint} fill="white" fillOpacity={0.1} fillRule="evenodd" />
        <Path d={strong} fill="white" fillOpacity={0.2} fillRule="evenodd" />
      </Svg>
    </View>
  );
});
