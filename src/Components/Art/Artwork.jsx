import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { toPaths } from '@/figures/scene/parts';

/** Paints parts drawn on a canvas of `[width, height]`. Screen readers skip it, as decoration. */
export function Artwork({ parts, canvas: [across, down], width }) {
  return (
    <View aria-hidden style={{ width, aspectRatio: across / down }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${across} ${down}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {toPaths(parts).map((path, index) => (
            <Path key={index} {...path} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
