const oneOf = (characters) => {
  const set = new Set(characters);
  return (symbol) => set.has(symbol.text);
};

export const isRelation = oneOf('=≠<>≤≥≈≅∼→⇒⟹⟶⟺');
export const isSign = oneOf('+−±∓');
export const isProduct = oneOf('×⋅÷');
export const isSeparator = oneOf(',;:');

// A tall bracket is built from pieces, and is known by the first.
export const opens = ({ text }) => /^[([{⎛⎡⎧]/.test(text);
export const closes = ({ text }) => /^[)\]}⎞⎤⎫]/.test(text);

const AWAITING_A_VALUE = [isRelation, isSign, isProduct, isSeparator, opens];

/** After a value, a minus subtracts. Anywhere else it is the sign of a negative number. */
export const endsValue = (symbol) => Boolean(symbol) && !AWAITING_A_VALUE.some((is) => is(symbol));
