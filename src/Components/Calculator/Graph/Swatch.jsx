import Svg, { Path } from 'react-native-svg';

import { CURVE_WIDTH } from '@/figures/plot/curves';
import { MIN_TARGET, space } from '@/theme';

const WIDTH = 36;
const SAMPLE = `M3 ${MIN_TARGET / 2}H${WIDTH - 3}`;

/** Lines up what is written under a row with the row's own text. */
export const UNDER_ROW = { paddingStart: WIDTH + space.md, paddingEnd: space.xs };

/** A piece of a row's curve, in its colour and dash. */
export function Swatch({ color, dash }) {
  return (
    <Svg aria-hidden width={WIDTH} height={MIN_TARGET}>
      <Path
        d={SAMPLE}
        stroke={color}
        strokeWidth={CURVE_WIDTH + 1}
        strokeDasharray={dash}
        strokeLinecap="round"
      />
    </Svg>
  );
}
