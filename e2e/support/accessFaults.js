import { AxeBuilder } from '@axe-core/playwright';

import { MAX_COLUMN_WIDTH, MIN_TARGET } from '../../src/theme/index.js';

/** Runs in the page. */
function measureScreen({ minTarget, columnWidth }) {
  const CONTROLS = 'input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const SLACK = 1.5;
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const screen = { width: visualViewport.width, height: visualViewport.height };
  const margin = Math.max(0, (screen.width - columnWidth) / 2);
  const faults = [];
  const report = (fault, element) =>
    faults.push(`${fault}: ${(element.ariaLabel ?? element.textContent).slice(0, 40)}`);

  const ancestorsOf = (node) => (node ? [node, ...ancestorsOf(node.parentElement)] : []);
  const scrollerOf = (element, overflow) =>
    ancestorsOf(element).find((each) => getComputedStyle(each)[overflow] === 'auto');
  const isCoveredScreen = (element) =>
    element.ariaHidden === 'true' && element.offsetWidth >= screen.width;
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !ancestorsOf(element).some(isCoveredScreen);

  function checkPlace(element, { left, right, top, bottom }) {
    const isBeside = left < margin - SLACK || right > screen.width - margin + SLACK;
    if (isBeside && !scrollerOf(element, 'overflowX')) report('outside the column', element);
    const scroller = scrollerOf(element, 'overflowY');
    const isBeyond = top < -SLACK || bottom > screen.height + SLACK;
    if (scroller ? scroller.clientHeight < minTarget : isBeyond) report('out of reach', element);
  }

  function checkText(node) {
    const element = node.parentElement;
    const { overflowX } = getComputedStyle(element);
    const isTooWide = element.scrollWidth > element.clientWidth + SLACK;
    const isTooTall = element.scrollHeight > element.clientHeight + 2 * SLACK;
    if (overflowX !== 'visible' && (isTooWide || isTooTall)) report('cut short', element);

    for (const word of node.data.matchAll(/\w+/g)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const box = range.getBoundingClientRect();
      const key = element.closest(CONTROLS)?.getBoundingClientRect();
      if (range.getClientRects().length > 1) report(`"${word[0]}" is broken`, element);
      if (key && (box.left < key.left || box.right > key.right)) report('off its key', element);
      checkPlace(element, box);
    }
  }

  for (const control of [...root.querySelectorAll(CONTROLS)].filter(isShown)) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < minTarget)
      report('too small', control);
    checkPlace(control, control.getBoundingClientRect());
  }
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    if (isShown(texts.currentNode.parentElement)) checkText(texts.currentNode);
  }
  return [...new Set(faults)];
}

/** Controls under 44 points, and text or controls that are cut, broken or out of the column. */
export const layoutFaults = (page) =>
  page.evaluate(measureScreen, { minTarget: MIN_TARGET, columnWidth: MAX_COLUMN_WIDTH });

export async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
