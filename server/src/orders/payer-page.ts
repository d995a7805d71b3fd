import { currentLanguage } from '@mohar/domain/wording/current-language';

export function payerPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="${currentLanguage()}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { margin: 0; padding: 25vh 24px 0; background: #151d4f; color: #fff; font: 16px/1.5 system-ui, sans-serif; text-align: center }
  a { display: inline-block; padding: 14px 28px; border-radius: 14px; background: #fff; color: #151d4f; font-weight: 600; text-decoration: none }
</style>
<h1>${title}</h1>
${content}
</html>`;
}

// The launch goes in as data, so that a payer's name stays text.
export const LAUNCHER = `({ form, script }, nonce, failure) => {
  const add = (parent, tag, values) => parent.appendChild(Object.assign(document.createElement(tag), values));
  if (script) {
    const onload = () => add(document.body, 'script', { nonce, text: script.run });
    const onerror = () => (document.querySelector('h1').textContent = failure);
    return add(document.body, 'script', { nonce, src: script.src, onload, onerror });
  }
  const posted = add(document.body, 'form', { method: 'post', action: form.action });
  for (const [name, value] of Object.entries(form.fields)) add(posted, 'input', { type: 'hidden', name, value });
  HTMLFormElement.prototype.submit.call(posted);
}`;
