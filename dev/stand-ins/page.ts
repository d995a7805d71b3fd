import escapeHtml from 'escape-html';

/** The frame of every stand-in's page. `content` is HTML. */
export function standInPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title>
<style>
  body { margin: 0; background: #f7f8fc; color: #111827; font: 15px/1.5 system-ui, sans-serif }
  h1 { margin: 0; padding: 20px; background: #151d4f; color: #fff; font-size: 18px; text-align: center }
  main { max-width: 560px; margin: auto; padding: 16px }
  section { margin-bottom: 12px; padding: 16px; border-radius: 16px; background: #fff; box-shadow: 0 2px 8px #0000000f }
  h2, p { margin: 4px 0; font-size: 15px; white-space: pre-wrap; overflow-wrap: anywhere }
  small { color: #6b7280 }
</style>
<h1>${escapeHtml(title)}</h1>
<main>${content}</main>
</html>`;
}
