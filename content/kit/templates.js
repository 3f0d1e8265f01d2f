const templateOf = (type) => (name, design) => ({ type, name, ...design });

/** Four options, shuffled: prose, formulas or small figures. */
export const mcq = templateOf('mcq');

/** Four numbers, from least to greatest. */
export const numericChoice = templateOf('numericChoice');

/** The student types the number. */
export const gridIn = templateOf('gridIn');

/** Every right option must be chosen. */
export const multiSelect = templateOf('multiSelect');

/** The student puts the items in order. */
export const orderSteps = templateOf('orderSteps');

/** Each item on the left has one partner on the right. */
export const matchPairs = templateOf('matchPairs');
