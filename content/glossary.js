import { t } from './kit/prose.js';

const MEAN =
  /(?<=\b(?:the|a|its|their|same|new|sample|greater|whose|correct|and|or) |’s |, |^)means?(?! that)/;
const RANGE =
  /(?<=\b(?:the|a|its|their|same|new|greater|larger|smaller|and|or) |’s |, |^)ranges?(?! of (?:plausible|likely|possible))/;
// A sample that starts with or holds an amount is a lump of something in a laboratory.
const SAMPLE = /(?<!sample (?:starts|holds)[^]*)sampl(?:es?|ed|ing)(?! starts| holds)/;
const SQUARE_UNIT = /square (?:units?|inch(?:es)?|foot|feet|yards?|miles?|\w*meters?)/;
const CUBIC_UNIT = /cubic (?:units?|inch(?:es)?|foot|feet|yards?|\w*meters?)/;
const SOLUTION = /(?<!(?:%|acid|salt|saline|sugar|cleaning|liters of(?: a| the)?) )solutions?/;
const AFTER_AMOUNT = String.raw`(?<=(?:\d|\b(?:one|in|per|many|square|cubic|to|of))[ -])`;
const asUnit = (forms) => new RegExp(`${AFTER_AMOUNT}(?:${forms})`);

/**
 * The test's own words, as `[term, plain meaning, pattern]`. A question uses a term when its pattern
 * matches whole words there; with no pattern, the term or its plural. A formula counts as a digit.
 */
export const glossary = [
  // The wording of a question
  ['at least', t`This number or more.`],
  ['at most', t`This number or less.`],
  ['no more than', t`This number or less, but never more.`],
  [
    'greater than',
    t`Bigger than, and not equal to.`,
    /(?<!(?:%|percent|no) )greater than(?! or equal)/,
  ],
  [
    'less than',
    t`Smaller than. But "3 less than a number" means take 3 away from that number.`,
    /(?<!no )less than(?! or equal)/,
  ],
  ['exceed', t`To be more than.`, /exceed(?:s|ed|ing)?/],
  ['in terms of', t`Written using this letter or symbol, which stays in the answer.`],
  ['equivalent', t`Written differently, but always worth the same.`],
  ['represent', t`To stand for something, or to show it in math.`, /represent(?:s|ed|ing)?/],
  ['satisfy', t`To make an equation or inequality true.`, /satisf(?:y|ies|ied|ying)/],
  ['interpretation', t`What a number or a formula means in the story.`],
  ['estimate', t`A sensible value that is close to the true one.`, /estimat(?:es?|ed|ing)/],
  ['to the nearest', t`Rounded to this place. To the nearest tenth, 3.47 is 3.5.`],
  ['must be', t`Is so in every case, with no exception.`],
  ['could be', t`Is so in at least one case.`],
  ['maximum', t`The greatest value that something reaches.`],
  ['minimum', t`The least value that something reaches.`],
  ['increase', t`To go up, or get bigger.`, /increas(?:es?|ed|ing)/],
  ['decrease', t`To go down, or get smaller.`, /decreas(?:es?|ed|ing)/],
  ['per', t`For each one.`, /per/],
  ['twice', t`Two times.`],

  // Numbers
  ['integer', t`A number with no fraction part. It can be positive, negative or zero.`],
  ['positive', t`Greater than zero.`, /positive(?! association)/],
  ['negative', t`Less than zero.`, /negative(?! association)/],
  ['sum', t`The result of adding.`],
  ['difference', t`The result of subtracting.`],
  [
    'product',
    t`The result of multiplying.`,
    /products? of|(?<=(?:their|whose|which|as a) )product/,
  ],
  ['numerator', t`The top of a fraction.`],
  ['denominator', t`The bottom of a fraction.`],
  ['absolute value', t`How far a number is from zero. It is never negative.`],
  ['exponent', t`The small raised number in a power. It counts how many copies are multiplied.`],
  ['square root', t`The number, zero or more, that gives this one when multiplied by itself.`],
  ['ratio', t`A comparison of two amounts by dividing, like 2 to 3.`],
  ['proportional', t`Changing together, so that the ratio stays the same.`],
  ['rate', t`How much one amount changes for each unit of another.`],
  ['percent', t`Out of every 100.`, /percent(?:age)?s?/],

  // Algebra
  [
    'constant',
    t`A number that does not change, even when a letter stands for it. A constant speed or rate stays the same.`,
  ],
  ['coefficient', t`The number that multiplies a letter.`],
  [
    'term',
    t`One of the parts that are added or subtracted in an expression.`,
    /(?<!-)term|(?<!\bin )terms/,
  ],
  ['expression', t`Numbers, letters and operations, with no equals sign.`],
  ['equation', t`A statement that two things are equal.`],
  [
    'inequality',
    t`A statement that compares two things by which is greater.`,
    /inequalit(?:y|ies)/,
  ],
  ['solution', t`A value that makes an equation or inequality true.`, SOLUTION],
  [
    'system',
    t`Equations or inequalities that must all be true at once.`,
    /(?<!(?:solar|sound|metric) )systems?/,
  ],
  ['real solution', t`A solution that is a number on the number line.`],
  ['function', t`A rule that gives exactly one output for each input.`],
  [
    'linear',
    t`Changing by the same amount at each step. Its graph is a straight line.`,
    /linear(?:ly)?/,
  ],
  ['slope', t`How much a line goes up or down for each step of 1 to the right.`],
  ['x-intercept', t`Where a graph meets the horizontal axis, so \(y\) is 0.`],
  ['y-intercept', t`Where a graph meets the vertical axis, so \(x\) is 0.`],
  ['xy-plane', t`The flat grid that graphs are drawn on.`],
  ['coordinate', t`One of the two numbers that say where a point is.`],
  ['origin', t`The point where the two axes cross.`],
  [
    'factor',
    t`One of the things being multiplied. To factor is to rewrite as a multiplication.`,
    /factor(?:s|ed|ing)?/,
  ],
  [
    'polynomial',
    t`A sum of terms whose letters have whole-number exponents, like \(x^2 + 3x + 1\).`,
  ],
  ['quadratic', t`Having a square, like \(x^2\), as its highest power.`],
  ['parabola', t`The U-shaped graph of a quadratic function.`],
  ['vertex', t`The turning point of a graph, or a corner of a shape.`, /vertex|vertices/],
  ['exponential', t`Multiplied by the same number at each step.`, /exponential(?:ly)?/],
  [
    'translate',
    t`To slide a graph or shape without turning or stretching it.`,
    /translat(?:es?|ed|ing|ions?)/,
  ],

  // Data
  ['mean', t`The average: add the values, then divide by how many there are.`, MEAN],
  ['median', t`The middle value, once the values are in order.`],
  ['range', t`The greatest value minus the least value.`, RANGE],
  ['standard deviation', t`A measure of how spread out the values are around their mean.`],
  ['outlier', t`A value that is far from all the others.`],
  ['frequency', t`How many times a value appears.`, /frequenc(?:y|ies)/],
  ['scatterplot', t`A graph with one dot for each pair of values.`, /scatter ?plots?/],
  ['histogram', t`A bar graph that counts how many values fall in each interval.`],
  [
    'predict',
    t`To say what value a model gives, which may not be the true one.`,
    /predict(?:s|ed|ions?)?/,
  ],
  ['line of best fit', t`The straight line that follows the dots most closely.`],
  [
    'probability',
    t`How likely something is, from 0 (never) to 1 (certain).`,
    /probabilit(?:y|ies)/,
  ],
  [
    'at random',
    t`By chance alone, so that each one is equally likely to be picked.`,
    /random(?:ly)?/,
  ],
  ['sample', t`The part of a group that is really asked or measured.`, SAMPLE],
  ['population', t`The whole group being studied, or how many live in a place.`],
  [
    'margin of error',
    t`How far from an estimate the true value could reasonably be.`,
    /margins? of error/,
  ],
  ['plausible', t`Reasonable to believe, but not certain.`],

  // Geometry
  ['area', t`How much flat space a shape covers.`, /(?<!(?:surface|picnic|play|rest) )areas?/],
  ['perimeter', t`The distance all the way around a shape.`],
  ['volume', t`How much space a solid takes up.`],
  ['surface area', t`The total area of the outside of a solid.`],
  ['density', t`How much there is in each unit of volume or area.`, /densit(?:y|ies)/],
  ['parallel', t`Running in the same direction, and never meeting.`],
  ['perpendicular', t`Meeting at a right angle.`],
  ['intersect', t`To cross or meet.`, /intersect(?:s|ed|ing|ions?)?/],
  ['segment', t`The straight piece of a line between two points.`],
  ['right angle', t`An angle of 90 degrees, like the corner of a page.`],
  ['right triangle', t`A triangle with one angle of 90 degrees.`],
  ['acute', t`Smaller than 90 degrees.`],
  ['hypotenuse', t`The longest side of a right triangle, across from the right angle.`],
  ['isosceles', t`Having two sides of the same length.`],
  ['equilateral', t`Having all sides the same length.`],
  ['congruent', t`The same shape and the same size.`],
  [
    'similar',
    t`The same shape, but maybe a different size.`,
    /similar(?! (?:students|people|ages?|groups?|schools?|plants|results|volunteers|to th(?:ose|e volunteers)))/,
  ],
  ['corresponding', t`In the matching position.`, /correspond(?:s|ing)?/],
  ['radius', t`The distance from the center of a circle or sphere to its edge.`, /radius|radii/],
  ['diameter', t`The distance across a circle or sphere, through its center.`],
  ['circumference', t`The distance all the way around a circle.`],
  ['arc', t`A part of the edge of a circle.`],
  ['tangent to', t`Touching a curve at one point without crossing it.`],
  ['sector', t`A slice of a circle, like a slice of pizza.`],
  ['radian', t`A unit for angles. Half a turn is \(\pi\) radians.`],
  ['prism', t`A solid with two matching ends and flat sides, like a box.`],
  ['cylinder', t`A solid shaped like a can.`],
  ['cone', t`A solid with a round base that narrows to a point.`],
  ['sphere', t`A solid shaped like a ball.`],

  // US units and money
  ['square unit', t`A unit of area. A square foot is a square with sides of 1 foot.`, SQUARE_UNIT],
  ['cubic unit', t`A unit of volume. A cubic inch is a cube with edges of 1 inch.`, CUBIC_UNIT],
  ['inch', t`A US unit of length: 2.54 centimeters.`, /inch(?:es)?/],
  [
    'foot',
    t`A US unit of length: 12 inches, or about 30 centimeters. Its plural is "feet".`,
    asUnit('foot|feet|ft'),
  ],
  ['yard', t`A US unit of length: 3 feet, or a little less than a meter.`, asUnit('yards?')],
  ['mile', t`A US unit of distance: 5,280 feet, or about 1.6 kilometers.`],
  ['ounce', t`A US unit of weight: about 28 grams. A fluid ounce is about 30 milliliters.`],
  ['pound', t`A US unit of weight: 16 ounces, or about 0.45 kilograms.`],
  [
    'cup',
    t`A US unit of volume: about 240 milliliters.`,
    /cups? of (?:flour|sugar|rice|oats|milk|water)/,
  ],
  ['quart', t`A US unit of volume: 4 cups, or a little less than a liter.`],
  ['gallon', t`A US unit of volume: 4 quarts, or about 3.8 liters.`],
  [
    'Fahrenheit',
    t`The US temperature scale. Water freezes at 32 degrees and boils at 212.`,
    /Fahrenheit|(?<=°)F/,
  ],
  ['cent', t`US money: 100 cents make a dollar.`],
  ['sales tax', t`A percent of the price that is added when you pay.`],
  ['discount', t`An amount taken off a price.`, /discount(?:s|ed)?/],
].map(([term, meaning, pattern = new RegExp(`${term}s?`)]) => ({ term, meaning, pattern }));
