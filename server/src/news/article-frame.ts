import { currentLanguage } from '@mohar/domain/wording/current-language';
import { say } from '@mohar/domain/wording/phrase';
import escapeHtml from 'escape-html';

const STYLES = `
:root { color-scheme: light dark; --page: #f7f8fc; --card: #fff; --text: #111827; --body: #374151; --line: #e5e7eb; --link: #bf5105 }
@media (prefers-color-scheme: dark) {
  :root { --page: #111827; --card: #1f2937; --text: #f9fafb; --body: #d1d5db; --line: #374151; --link: #fb923c }
}
* { box-sizing: border-box }
body { margin: 0; background: var(--page); color: var(--body); font: 1.0625rem/1.7 system-ui, sans-serif; overflow-wrap: break-word }
body > header { padding: 28px 12px 48px; background: linear-gradient(135deg, #0f1f4b, #1a2f6a); color: #d5daf0 }
body > * > * { max-width: 720px; margin: 0 auto; padding: 0 clamp(18px, 5vw, 40px) }
body > header p, body > footer { font-size: .875rem }
body > footer { padding: 20px 12px 40px }
.brand { color: #fb923c; font-weight: 700; letter-spacing: .08em; text-transform: uppercase }
.brand:not(:lang(en)) { letter-spacing: 0 }
:is(h1, h2, h3, h4):not(:lang(en)) { line-height: 1.5 }
h1 { margin-block: 8px; color: #fff; font-size: clamp(1.5rem, 5vw, 2.125rem); line-height: 1.25 }
main { margin-top: -24px; padding: 0 12px }
main > article { padding-block: 8px 16px; border-radius: 16px; background: var(--card); box-shadow: 0 2px 8px #0000000f }
.summary { font-size: 1.1875rem; line-height: 1.55 }
.summary, h2, h3, h4, strong, th { color: var(--text) }
h2, h3, h4 { margin: 1.6em 0 .4em; line-height: 1.3 }
h2 { font-size: 1.3rem }
a { color: var(--link) }
ul, ol { padding-left: 1.3em }
blockquote { margin: 1.2em 0; padding-left: 16px; border-left: 3px solid #f97316 }
table, pre { display: block; overflow-x: auto; border-collapse: collapse; font-size: .9375rem }
th, td { padding: 8px 20px 8px 0; border-bottom: 1px solid var(--line); text-align: left }`;

export function frameArticle(title: string, byline: string, articleHtml: string): string {
  return `<!doctype html>
<html lang="${currentLanguage()}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(say('shell.tabTitle', { title }))}</title>
<style>${STYLES}</style>
<header><p class="brand">${say('news.masthead')}</p><h1>${escapeHtml(title)}</h1><p>${byline}</p></header>
<main><article>${articleHtml}</article></main>
<footer><p>${say('news.notAdvice')}</p></footer>
</html>`;
}
