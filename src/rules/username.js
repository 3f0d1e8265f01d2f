export const USERNAME_LENGTH = { min: 3, max: 20 };

// Many scripts write their letters with combining marks, and Persian joins them with U+200C.
const ALLOWED = /[\p{L}\p{M}\p{Nd}_]|\u200c|\u200d/u;
const VISIBLE = /[\p{L}\p{Nd}_]/u;

/** Gives `{ username }`, or `{ code }` for what is wrong with it. */
export function readUsername(input) {
  const username = input.trim().normalize('NFC');
  const characters = [...username];
  const stray = characters.find((character) => !ALLOWED.test(character));

  if (/\s/.test(username)) return { code: 'space' };
  if (stray) return { code: 'character', character: stray };
  if (!VISIBLE.test(username)) return { code: 'empty' };
  if (characters.length < USERNAME_LENGTH.min) return { code: 'short' };
  if (characters.length > USERNAME_LENGTH.max) return { code: 'long' };
  return { username };
}
