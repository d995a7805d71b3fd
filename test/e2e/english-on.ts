import type { Page } from '@playwright/test';

/** The switch's own label, and addresses. Codes such as GST and TM-A pass by having no small letters. */
const ALWAYS_LATIN = /English|\S+@\S+|https?:\S+/g;

/** Runs in the page, so it can use nothing from outside itself. */
function readTexts() {
  const NAMES = ['aria-label', 'aria-valuetext', 'aria-roledescription', 'placeholder', 'alt', 'title'];
  const texts = [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => [
      ...NAMES.map((name) => element.getAttribute(name) ?? ''),
      element.matches('textarea') ? '' : [...element.childNodes].map((node) => node.nodeValue).join(''),
    ]);
  return [...new Set([document.title, ...texts])];
}

/** Shown text, placeholders, accessible names and the title that hold an English word, other than what people `typed`. */
export async function englishOn(page: Page, typed: (string | RegExp)[] = []) {
  const withoutTyped = (text: string) =>
    [ALWAYS_LATIN, ...typed].reduce<string>((rest, known) => rest.split(known).join(' '), text);
  return (await page.evaluate(readTexts)).filter((text) => /[A-Za-z][a-z]/.test(withoutTyped(text)));
}
