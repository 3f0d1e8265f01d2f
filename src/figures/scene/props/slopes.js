import { paint } from '../../../theme/index.js';
import { box, ink, partWay, repeated, solid, through, times, tube, xy } from '../parts.js';

const STRIPS = 8;

/** The largest size with this rise and run that fits the limits, so the slope is drawn true. */
function toScale({ rise, run }, widest, tallest) {
  const unit = Math.min(widest / run, tallest / rise);
  return [run * unit, rise * unit];
}

/** A shape that climbs to the right. Its bulk is in strips, leaving the air over it for labels. */
function climbing([width, height], { hollow = false } = {}) {
  const [across, down] = [width / STRIPS, height / STRIPS];
  const strip = (index) => [
    index * across,
    height - (index + 1) * down,
    across,
    hollow ? down : (index + 1) * down,
  ];
  return {
    size: [width, height],
    climbs: true,
    bulk: [strip(STRIPS / 2), ...times(STRIPS, strip)],
  };
}

export const slopes = {
  ramp: {
    options: { rise: 1, run: 3 },
    shape: (options) => climbing(toScale(options, 170, 110)),
    draw: ({ width, height }) => ({
      side: solid(`M0 ${height}L${width} 0V${height}Z`, paint.cardboard),
      struts: ink(
        repeated(
          5,
          (index) =>
            `M${(width * (index + 1)) / 6} ${height - 1}v${2 - (height * (index + 1)) / 6}`,
        ),
        1.3,
        paint.darkWood,
      ),
      surface: tube(`M1 ${height - 1}L${width - 1} 1`, paint.darkWood, 2),
    }),
  },
  hill: {
    options: { rise: 1, run: 2, snowy: false },
    shape: (options) => climbing(toScale(options, 210, 120)),
    draw: ({ width, height, snowy }) => ({
      slope: solid(`M0 ${height}L${width} 0V${height}Z`, snowy ? paint.white : paint.green),
      tufts: ink(
        [
          [0.4, 0.88],
          [0.62, 0.64],
          [0.72, 0.88],
          [0.86, 0.42],
          [0.88, 0.72],
        ]
          .map(
            ([x, y]) =>
              `M${x * width} ${y * height}${snowy ? 'q5 -5 10 0' : 'm0 -5l2 5m3 -7v7m5 -5l-2 5'}`,
          )
          .join(''),
        1.6,
        snowy ? paint.water : paint.darkGreen,
      ),
    }),
  },
  stairs: {
    options: { rise: 2, run: 3, steps: 5 },
    shape: (options) => climbing(toScale(options, 140, 110)),
    draw: ({ width, height, steps }) => {
      const [tread, riser] = [width / steps, height / steps];
      return {
        flight: solid(
          `M0 ${height}${repeated(steps, () => `v${-riser}h${tread}`)}V${height}Z`,
          paint.silver,
        ),
        treads: solid(
          repeated(steps, (index) => box(index * tread, height - (index + 1) * riser, tread, 3.5)),
          paint.wood,
          1.2,
        ),
      };
    },
  },
  ladder: {
    options: { rise: 12, run: 5 },
    shape: (options) => climbing(toScale(options, 110, 124), { hollow: true }),
    draw: ({ width, height }) => {
      const [foot, top] = [
        [1, height - 2],
        [width + 1, 2],
      ];
      return {
        rungs: tube(
          repeated(8, (index) => `M${xy(partWay(foot, top, (index + 0.7) / 8.4))}h-13`),
          paint.wood,
          1.6,
        ),
        rails: tube(`${through(foot, top)}m-13 0L-12 ${height - 2}`, paint.yellow, 2.4),
      };
    },
  },
};
