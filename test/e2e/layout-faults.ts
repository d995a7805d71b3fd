import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside itself. */
function findFaults() {
  const THUMB = 44;
  const LONGEST_WORD_THAT_MUST_FIT = 14;
  // Measured this large, since a browser rounds a letter's height to whole pixels.
  const EM = 1000;
  const ruler = new OffscreenCanvas(1, 1).getContext('2d')!;
  const faults: string[] = [];
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && element.offsetWidth > 1,
    );
  const nameOf = (element: HTMLElement) => `"${(element.ariaLabel ?? element.innerText).slice(0, 50)}"`;

  for (const control of shown(
    'button, a, textarea, input:not([role=switch], [aria-hidden]), [role=button], [role=link], [role=radio], [role=checkbox], [role=tab]',
  )) {
    // A field's outline counts towards its height, and a link within a sentence is as tall as its line.
    const { width, height } = (
      control.matches('input') ? control.parentElement! : control
    ).getBoundingClientRect();
    if (Math.min(width, height) < THUMB - 0.5 && getComputedStyle(control).display !== 'inline')
      faults.push(`${nameOf(control)} is only ${Math.round(width)} by ${Math.round(height)}`);
    if (control.tabIndex < 0 && control.ariaDisabled !== 'true') faults.push(`Tab skips ${nameOf(control)}`);
  }

  function spills(text: HTMLElement) {
    const box = text.getBoundingClientRect();
    for (let frame = text.parentElement; frame; frame = frame.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(frame);
      if (overflowX === 'auto' || getComputedStyle(frame).position === 'absolute') return false;
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const edge = frame.getBoundingClientRect();
      if (box.left < edge.left - 1 || box.right > edge.right + 1) return true;
      if (overflowY === 'auto') return false;
      if (box.top < edge.top - 1 || box.bottom > edge.bottom + 1) return true;
    }
    return false;
  }

  function brokenWords(text: HTMLElement) {
    if (text.innerText.startsWith('https://')) return [];
    return [...text.childNodes].flatMap((node) =>
      [...(node.nodeValue ?? '').matchAll(/[₹\p{L}\p{M}\d](?:[\p{L}\p{M}\d]|[.,@](?=\w))+/gu)]
        .filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lines = new Set([...range.getClientRects()].map(({ top }) => top));
          return word.length <= LONGEST_WORD_THAT_MUST_FIT && lines.size > 1;
        })
        .map(([word]) => word),
    );
  }

  /** A browser lets marks overflow their line, but a phone cuts them off. */
  function outgrowsLine(text: HTMLElement) {
    const { fontSize, fontFamily, lineHeight } = getComputedStyle(text);
    ruler.font = `${EM}px ${fontFamily}`;
    const ink = ruler.measureText(text.innerText);
    const line = (EM * parseFloat(lineHeight)) / parseFloat(fontSize);
    const spare = (line - ink.fontBoundingBoxAscent - ink.fontBoundingBoxDescent) / 2;
    const above = ink.actualBoundingBoxAscent - ink.fontBoundingBoxAscent;
    const below = ink.actualBoundingBoxDescent - ink.fontBoundingBoxDescent;
    return Math.max(above, below) > spare + EM / 100;
  }

  for (const text of shown('[dir=auto]:not(input, textarea, [aria-hidden=true] *)')) {
    if (spills(text)) faults.push(`${nameOf(text)} spills out of its box`);
    if (outgrowsLine(text)) faults.push(`${nameOf(text)} is taller than its line`);
    faults.push(...brokenWords(text).map((word) => `"${word}" is broken across lines`));
  }
  if (shown('[role=button]').filter(({ innerText }) => innerText.includes('Explain these words')).length > 1)
    faults.push('"Explain these words" is offered more than once');
  return [...new Set(faults)];
}

/** What axe does not look for: controls that a thumb or a keyboard cannot reach, and text that does not fit. */
export const layoutFaults = (page: Page) => page.evaluate(findFaults);
