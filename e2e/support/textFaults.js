/** Text on screen that is unresolved, cut off, outside its control or broken inside a word. */
export const textFaultsOn = (page) => page.evaluate(findTextFaults);

function findTextFaults() {
  const UNRESOLVED = /\[missing|%\{|\[object|NaN/;
  // Chinese, Japanese, Korean and Thai may break between any two letters.
  const WORD = /[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Arab}\u0900-\u0d7f]{4,}/gu;
  const ICON = /^\p{Private_Use}$/u;
  const SLACK = 1.5;

  function boxesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((box) => box.width > 0);
  }
  const boxesOfEach = (node, pattern) =>
    Array.from(node.data.matchAll(pattern), ({ 0: word, index }) =>
      boxesOf(node, index, index + word.length),
    );

  const scrollsSideways = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  function isCutOff(element) {
    const { overflow, fontSize } = getComputedStyle(element);
    const hidesALine = element.scrollHeight > element.clientHeight + parseFloat(fontSize) / 2;
    return overflow !== 'visible' && (hidesALine || element.scrollWidth > element.clientWidth);
  }

  function overflows(node) {
    const control = node.parentElement.closest('[role=button], [role=radio], [role=tab]');
    const frames = [document.body, control ?? document.body].map((frame) =>
      frame.getBoundingClientRect(),
    );
    const isOutside = (box) =>
      frames.some(({ left, right }) => box.left < left - SLACK || box.right > right + SLACK);
    return boxesOfEach(node, /\S+/g).flat().some(isOutside) && !scrollsSideways(node.parentElement);
  }

  function faultOf(node) {
    const spansLines = (boxes) => boxes.at(-1)?.top > boxes[0]?.top + boxes[0]?.height / 2;
    if (UNRESOLVED.test(node.data)) return 'unresolved';
    if (isCutOff(node.parentElement)) return 'cut off';
    if (overflows(node)) return 'overflows';
    return boxesOfEach(node, WORD).some(spansLines) ? 'broken word' : null;
  }

  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const isBehind = (element) => element.closest('[aria-hidden]')?.querySelector('[role=heading]');
  return [...front.querySelectorAll('[dir]')]
    .filter((element) => element.checkVisibility({ opacityProperty: true }) && !isBehind(element))
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .filter((node) => !ICON.test(node.data))
    .flatMap((node) => (faultOf(node) ? [`${faultOf(node)}: ${node.data}`] : []));
}
