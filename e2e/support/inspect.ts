import type { Page } from '@playwright/test';

/** Words on the screen in front that are cut off by an edge, or broken across two lines. */
export function spoiledWords(page: Page) {
  return page.evaluate(() => {
    const spoiled = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const parent = node.parentElement!;
      const isSeen = parent.checkVisibility({ opacityProperty: true, visibilityProperty: true });
      if (!isSeen || parent.closest('[aria-hidden=true]')) continue;
      // A word over 16 letters is a token or an address, which may break anywhere.
      for (const word of node.textContent!.matchAll(/(?<!\S)[\p{L}\d]{2,16}(?![\p{L}\d])/gu)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        const { left, right } = range.getBoundingClientRect();
        let isCut = left < -1 || right > innerWidth + 1;
        for (let box: Element | null = parent; box && !isCut; box = box.parentElement) {
          const edges = box.getBoundingClientRect();
          isCut = getComputedStyle(box).overflowX === 'hidden' && right > edges.right + 1;
        }
        if (isCut || lines.size > 1) spoiled.add(word[0]);
      }
    }
    return [...spoiled];
  });
}

/** Controls that are under 48 px either way. Seven days of a calendar cannot be, at 320 px. */
export function smallTargets(page: Page) {
  const roles = ['button', 'tab', 'switch', 'radio', 'checkbox', 'link'];
  return page
    .locator(['button', ...roles.map((role) => `[role=${role}]`)].join())
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.flatMap((control) => {
        if (control.closest('[aria-label="Pick a date"]')) return [];
        const { width, height } = control.getBoundingClientRect();
        const name = control.ariaLabel ?? control.textContent;
        return Math.min(width, height) < 47.5 ? [`${name}: ${width} × ${height}`] : [];
      }),
    );
}
