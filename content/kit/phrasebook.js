import { t } from './prose.js';

// Every distinct sentence is translated 29 times. Arguments are numbers, formulas or letters.

export const ask = {
  valueOf: (what) => t`What is the value of \(${what}\)?`,
  possibleValueOf: (what) => t`What is one possible value of \(${what}\)?`,
  greatestValueOf: (what) => t`What is the greatest possible value of \(${what}\)?`,
  leastValueOf: (what) => t`What is the least possible value of \(${what}\)?`,
  ifThenValueOf: (given, what) => t`If \(${given}\), what is the value of \(${what}\)?`,
  equivalentTo: (expression) => t`Which expression is equivalent to \(${expression}\)?`,
  selectEquivalent: (expression) =>
    t`Select every expression that is equivalent to \(${expression}\).`,
  solution: t`What is the solution to the given equation?`,
  positiveSolution: t`What is the positive solution to the given equation?`,
  systemSolution: t`What is the solution \((x, y)\) to the given system of equations?`,
  howManySolutions: t`How many solutions does the given equation have?`,
  equationForStory: t`Which equation represents this situation?`,
  inequalityForStory: t`Which inequality represents this situation?`,
  equationOfGraph: t`Which equation represents the graph shown?`,
  orderByValue: t`Put these in order from least to greatest.`,
  orderToSolve: (equation) => t`Put the steps for solving \(${equation}\) in order.`,
  matchValues: t`Match each expression to its value.`,
  matchEquivalent: t`Match each expression to an equivalent one.`,
  matchSolutions: t`Match each equation to its solution.`,
};

export const state = {
  positive: (letter) => t`Here \(${letter}\) is positive.`,
  constant: (letter) => t`In the given equation, \(${letter}\) is a constant.`,
  constants: (first, second) =>
    t`In the given equation, \(${first}\) and \(${second}\) are constants.`,
  functionRule: (name, rule) => t`The function \(${name}\) is defined by \(${rule}\).`,
};

export const move = {
  add: (amount) => t`Add \(${amount}\) to both sides.`,
  subtract: (amount) => t`Subtract \(${amount}\) from both sides.`,
  undoAdding: (number) =>
    number < 0 ? move.add(number.neg?.() ?? -number) : move.subtract(number),
  multiply: (factor) => t`Multiply both sides by \(${factor}\).`,
  divide: (divisor) => t`Divide both sides by \(${divisor}\).`,
  substitute: (value, letter) => t`Put \(${value}\) in place of \(${letter}\).`,
  distribute: (factor) => t`Multiply each term in the parentheses by \(${factor}\).`,
  reduce: (factor) => t`Divide the top and the bottom by \(${factor}\).`,
  check: (arithmetic) => t`Check: \(${arithmetic}\).`,
  combine: t`Combine the like terms.`,
  square: t`Square both sides.`,
  squareRoot: t`Take the square root of both sides.`,
};

export const slip = {
  addsInstead: (amount) => t`That adds \(${amount}\) instead of subtracting it.`,
  subtractsInstead: (amount) => t`That subtracts \(${amount}\) instead of adding it.`,
  multipliesInstead: (amount) => t`That multiplies by \(${amount}\) instead of dividing by it.`,
  dividesInstead: (amount) => t`That divides by \(${amount}\) instead of multiplying by it.`,
  losesMinus: (number) => t`That loses the minus sign of \(${number}\).`,
  stopsBeforeDividing: (divisor) =>
    t`That stops one step early. You still need to divide by \(${divisor}\).`,
  otherValue: (found, asked) =>
    t`That is the value of \(${found}\). The question asks for \(${asked}\).`,
  firstTermOnly: (factor) =>
    t`That multiplies only the first term in the parentheses by \(${factor}\).`,
  oneSideOnly: t`That changes only one side of the equation.`,
};
