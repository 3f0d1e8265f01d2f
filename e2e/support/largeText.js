const FIXED_SCALE = /fontScale:\s*1,/g;

/** Runs in the page. Browsers drop the props that limit scaling, so it asks React for them. */
function scaleText(scale) {
  function limitOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    let owner = element[key]?.return;
    for (; owner && typeof owner.type !== 'string'; owner = owner.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return undefined;
  }

  new MutationObserver((changes) => {
    document.documentElement.style.textSizeAdjust = `${100 * scale}%`;
    const added = changes.flatMap(({ addedNodes }) => [...addedNodes]);
    for (const root of added.filter((node) => node instanceof Element)) {
      for (const element of [root, ...root.querySelectorAll('[dir], input')]) {
        const limit = limitOf(element);
        if (limit) element.style.textSizeAdjust = `${100 * Math.min(limit, scale)}%`;
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Stands in for a phone's text size setting: text and its lines grow while boxes and icons do not,
 * and `fontScale`, which is always 1 in a browser, says so. It needs Playwright's `isMobile`.
 */
export async function enlargeText(page, scale) {
  await page.addInitScript(scaleText, scale);
  await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(FIXED_SCALE, `fontScale:${scale},`);
    await route.fulfill({ response, body });
  });
}
