// The server refuses to store a snapshot past these, and the app stops reading one.
export const MEGABYTE = 2 ** 20;
export const MAX_INFLATED_MEGABYTES = 40;
// Parsed, 40 MB of empty objects would take a gigabyte. A real row opens one or two brackets.
export const MAX_BRACKETS = 1_000_000;

const OPENING_BRACKETS = [...'{['].map((bracket) => bracket.charCodeAt(0));

/** How many objects and lists these bytes of JSON open. It stops counting past the limit. */
export function countBrackets(bytes) {
  let count = 0;
  for (const bracket of OPENING_BRACKETS) {
    let at = bytes.indexOf(bracket);
    while (at >= 0 && count <= MAX_BRACKETS) {
      count += 1;
      at = bytes.indexOf(bracket, at + 1);
    }
  }
  return count;
}

/** Gives null as soon as the body, which arrives inflated, outgrows any real snapshot. */
export async function readWithinLimits(body, onProgress) {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const texts = [];
  let bytes = 0;
  let brackets = 0;
  for (;;) {
    const { done, value: chunk } = await reader.read();
    if (done) return texts.join('');
    onProgress();
    bytes += chunk.length;
    brackets += countBrackets(chunk);
    if (bytes > MAX_INFLATED_MEGABYTES * MEGABYTE || brackets > MAX_BRACKETS) return null;
    texts.push(decoder.decode(chunk, { stream: true }));
  }
}
