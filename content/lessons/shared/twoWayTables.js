import { frac, gcd, math, sum, t, valueOf } from '../../kit/index.js';
import { over } from './foundations.js';

export const total = t`Total`;
export const wantedOverAll = t`Divide the number you want by the number you choose from.`;
export const wantedOverUnwanted = t`That divides the number you want by the number you do not want. The bottom must count both.`;

/** A count over its total, and then in lowest terms if that looks different. */
export const chance = (wanted, all) =>
  gcd(wanted, all) === 1 ? over(wanted, all) : math`${over(wanted, all)} = ${frac(wanted, all)}`;

export const countsTable = ({ rows, columns }, counts, fields) => ({
  kind: 'table',
  description: t`A two-way table of counts.`,
  head: ['', ...columns],
  rowHeads: true,
  rows: counts.map((cells, index) => [rows[index], ...cells]),
  ...fields,
});

export function tableWithTotals({ rows, columns }, counts, fields) {
  const columnTotals = columns.map((_, column) => sum(counts.map((cells) => cells[column])));
  return countsTable(
    { rows: [...rows, total], columns: [...columns, total] },
    [...counts, columnTotals].map((cells) => [...cells, sum(cells)]),
    { totals: 'both', ...fields },
  );
}

// Each question is about the first row and the first column, and uses their headings as words.
const settings = [
  {
    rows: [t`Cat`, t`Dog`],
    columns: [t`Young`, t`Adult`],
    intro: t`The table shows the animals at a shelter. One animal is selected at random.`,
    askRow: t`What is the probability that it is a cat?`,
    askEither: t`What is the probability that it is a cat, is young, or both?`,
    askGivenRow: t`What is the probability that it is young, given that it is a cat?`,
    askGivenColumn: t`What is the probability that it is a cat, given that it is young?`,
  },
  {
    rows: [t`Comic`, t`Novel`],
    columns: [t`New`, t`Used`],
    intro: t`The table shows the books at a sale. One book is selected at random.`,
    askRow: t`What is the probability that it is a comic?`,
    askEither: t`What is the probability that it is a comic, is new, or both?`,
    askGivenRow: t`What is the probability that it is new, given that it is a comic?`,
    askGivenColumn: t`What is the probability that it is a comic, given that it is new?`,
  },
];

/** A setting and its four counts. The `row` and `column` asked about may be shown first or second. */
export function drawTwoWay(draw) {
  const setting = draw.pick(settings);
  const [both, rowOnly, columnOnly, neither] = draw.distinct(4, 4, 30);
  const all = both + rowOnly + columnOnly + neither;
  draw.require(all % 10 === 0);
  const cells = [
    [both, rowOnly],
    [columnOnly, neither],
  ];
  const [down, across] = [draw.shuffle([0, 1]), draw.shuffle([0, 1])];
  return {
    setting,
    row: setting.rows[0],
    column: setting.columns[0],
    headings: {
      rows: down.map((row) => setting.rows[row]),
      columns: across.map((column) => setting.columns[column]),
    },
    counts: down.map((row) => across.map((column) => cells[row][column])),
    sizes: { both, inRow: both + rowOnly, inColumn: both + columnOnly, all },
  };
}

/** For checks: one `[row heading, column heading]` for every thing that a printed table counts. */
export function itemsIn({ head, rows }, values) {
  const cells = rows.flatMap(([row, ...counts]) =>
    counts.map((count, index) => ({ headings: [row, head[index + 1]], count })),
  );
  return cells
    .filter(({ headings }) => !headings.includes('Total'))
    .flatMap(({ headings, count }) =>
      Array.from({ length: valueOf(count, values) }, () => headings),
    );
}

/** For checks: whether some words name either heading of an item. */
export const namedIn = (words) => (item) =>
  item.some((heading) => new RegExp(`\\b${heading}\\b`, 'i').test(words));

export const shareOf = (items, isWanted) => items.filter(isWanted).length / items.length;
