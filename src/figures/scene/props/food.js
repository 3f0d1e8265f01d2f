import { hairColors, hues, paint } from '../../../theme/index.js';
import {
  around,
  band,
  box,
  disc,
  discs,
  flat,
  ink,
  merged,
  oval,
  repeated,
  solid,
  times,
  tube,
  wedge,
} from '../parts.js';

const cutInto = (slices, left, drawSlice) =>
  times(left, (index) => drawSlice(index / slices, (index + 1) / slices));

export const food = {
  pizza: {
    size: [84, 84],
    options: { slices: 8, left: undefined },
    draw: ({ slices, left = slices }) => {
      const toppings = (count, distance, radius, offset) =>
        times(count, (index) => (index + offset) / count)
          .filter((turn) => turn < left / slices)
          .map((turn) => disc(...around(42, 42, distance, turn), radius))
          .join('');
      const spots = slices * Math.ceil(6 / slices);
      return {
        tray: solid(disc(42, 42, 41), paint.silver),
        crust: solid(
          cutInto(slices, left, (from, to) => wedge(42, 42, 37, from, to)).join(''),
          paint.wood,
        ),
        sauce: flat(wedge(42, 42, 32.5, 0, left / slices), paint.red),
        cheese: flat(wedge(42, 42, 30.5, 0, left / slices), paint.yellow),
        pepperoni: flat(toppings(spots, 22, Math.min(4.5, 44 / spots), 0.5), hues.red.shade),
        basil: flat(toppings(spots, 12, 1.7, 0.5), paint.darkGreen),
        cuts: ink(cutInto(slices, left, (from, to) => wedge(42, 42, 37, from, to)).join(''), 1.3),
      };
    },
  },
  chocolate: {
    options: { columns: 4, rows: 3, left: undefined },
    shape: ({ columns, rows }) => ({ size: [columns * 17 + 8, rows * 15 + 8] }),
    draw: ({ columns, rows, left = columns * rows, width, height }) => {
      const squares = (count, inset) =>
        repeated(count, (index) => {
          const [x, y] = [4 + 17 * (index % columns), 4 + 15 * Math.floor(index / columns)];
          return box(x + inset, y + inset, 17 - 2 * inset, 15 - 2 * inset);
        });
      return {
        foil: [
          solid(box(0, 0, width, height, 3), paint.silver),
          ink(squares(columns * rows, 0), 0.8, paint.steel),
        ],
        bar: [
          solid(squares(left, 0), hairColors.brown, 1.2),
          flat(squares(left, 3.5), paint.darkWood),
        ],
      };
    },
  },
  cake: {
    size: [68, 60],
    options: { color: 'pink' },
    draw: ({ hue }) => ({
      candles: tube('M22 22V12M34 22V12M46 22V12', paint.paper, 1.6),
      flames: flat(
        repeated(3, (index) => `M${22 + 12 * index} 0q6 8 0 9q-6 -1 0 -9Z`),
        paint.orange,
      ),
      sponge: [solid(box(8, 24, 52, 31, 2), paint.wood), flat(box(9, 43, 50, 4), paint.paper)],
      icing: solid(
        `M7 33V27Q7 21 13 21H55Q61 21 61 27V33${repeated(5, () => 'q-5.4 8 -10.8 0')}Z`,
        hue.main,
      ),
      plate: solid(box(1, 55, 66, 4.5, 2), paint.white),
    }),
  },
  cupcake: {
    size: [32, 40],
    options: { color: 'pink' },
    draw: ({ hue }) => ({
      wrapper: [
        solid('M4 24H28L24 39H8Z', paint.cardboard),
        ink('M11 27L12 37M16 27V37M21 27L20 37', 1, paint.darkWood),
      ],
      icing: merged(box(2, 17, 28, 8, 4) + box(6, 11, 20, 9, 4.5), hue.main),
      swirl: ink('M9 18Q17 20 24 17', 1.2, hue.shade),
      cherry: solid(disc(16, 6, 4), paint.red, 1.3),
    }),
  },
  cookie: {
    size: [30, 30],
    draw: () => ({
      dough: solid('M15 1Q24 1 28 10Q31 20 23 27Q13 32 5 25Q-2 16 4 7Q8 1 15 1Z', paint.cardboard),
      chips: flat(
        discs(2.2, [10, 9], [20, 10], [9, 20], [21, 21]) + discs(1.4, [15, 15], [15, 24], [25, 15]),
        hairColors.brown,
      ),
    }),
  },
  apple: {
    size: [30, 34],
    options: { color: 'red' },
    draw: ({ hue }) => ({
      stalk: ink('M15 11Q15 5 12 2', 2),
      fruit: solid('M15 10Q28 4 29 18Q28 36 15 32Q2 36 1 18Q2 4 15 10Z', hue.main),
      leaf: solid('M16 7Q17 0 25 1Q24 8 16 7Z', paint.green, 1.2),
      shine: band('M6 18Q6 14 9 13', paint.paper, 1.8),
    }),
  },
  burger: {
    size: [48, 40],
    draw: () => ({
      base: solid('M3 31H45Q45 39 37 39H11Q3 39 3 31Z', paint.wood),
      patty: solid(box(1, 24, 46, 8, 4), hairColors.brown),
      cheese: solid('M5 23H43L33 30L24 25L14 30Z', paint.yellow, 1.1),
      lettuce: solid(`M1 18H47V21${repeated(5, () => 'q-4.6 6 -9.2 0')}Z`, paint.green, 1.2),
      bun: solid('M3 18Q3 1 24 1T45 18Z', paint.wood),
      seeds: band('M14 10l2 -1M23 6h2M32 9l2 1M23 12h2', paint.paper, 1.5),
    }),
  },
  taco: {
    size: [54, 34],
    draw: () => ({
      lettuce: merged(
        discs(5.5, [7, 22], [11, 13], [19, 8], [29, 6.5], [38, 10], [44, 17]),
        paint.green,
      ),
      tomato: solid(discs(3.2, [11, 14], [23, 7], [36, 8]), paint.red, 1.1),
      shell: solid('M6 33Q8 11 30 11T53 33Z', paint.yellow),
      specks: flat(discs(1.1, [20, 24], [29, 18], [33, 27], [41, 22]), paint.darkWood),
    }),
  },
  popcorn: {
    size: [42, 58],
    draw: () => ({
      kernels: merged(
        discs(5.5, [7, 18], [12, 10], [21, 7], [30, 10], [35, 18], [21, 16], [13, 18], [28, 18]),
        paint.paper,
      ),
      butter: flat(discs(2, [13, 12], [22, 8], [29, 15], [19, 16]), paint.yellow),
      tub: flat('M3 21H39L34 57H8Z', paint.white),
      stripes: flat(
        'M3 21H10L13 57H8ZM17.5 21H24.500L23.5 57H18.500ZM32 21H39L34 57H29Z',
        paint.red,
      ),
      edge: ink('M3 21H39L34 57H8Z'),
    }),
  },
  iceCream: {
    size: [36, 74],
    measured: [4, 31, 28, 42],
    options: { color: 'pink' },
    draw: ({ hue }) => ({
      cone: [
        solid('M4 30H32L18 73Z', paint.cardboard),
        ink(
          'M9 36L24 51M19 34L27 42M12 50L21 59M27 36L12 51M17 34L9 42M24 50L15 59',
          1,
          paint.darkWood,
        ),
      ],
      scoop: solid(
        'M3 24Q-1 2 18 1Q37 2 33 24Q38 33 28 32Q23 37 18 32Q13 37 8 32Q-2 33 3 24Z',
        hue.main,
      ),
      shine: band('M8 15Q9 8 15 7', paint.paper, 2),
    }),
  },
  bowl: {
    size: [64, 52],
    options: { color: 'blue' },
    draw: ({ hue }) => ({
      spoon: tube('M38 24L55 3', paint.wood, 3),
      batter: solid('M7 23Q18 10 32 15Q48 13 57 23Z', paint.paper),
      bowl: solid('M1 22H63Q62 42 45 48V51H19V48Q2 42 1 22Z', hue.main),
      stripe: band('M8 30H56', paint.paper, 2.5),
    }),
  },
  flour: {
    size: [44, 58],
    draw: () => ({
      bag: solid('M6 9H38Q45 32 42 57H2Q-1 32 6 9Z', paint.paper),
      fold: solid(box(4, 1, 36, 9, 2), paint.blue),
      stalk: ink('M22 50V22', 1.4, paint.darkWood),
      grains: flat(
        repeated(3, (index) => `M22 ${29 + 8 * index}q-9 0 -9 -8q8 0 9 8q1 -8 9 -8q0 8 -9 8Z`) +
          oval(22, 19, 2.5, 5),
        paint.gold,
      ),
    }),
  },
};
