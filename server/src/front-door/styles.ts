/** Kept under `.door`, since the app's own page carries them too. System fonts, so that nothing more is fetched. */
export const STYLES = `
body { margin: 0 }
.door { --page: #f7f8fc; --card: #fff; --text: #111827; --body: #374151; --line: #e5e7eb; --link: #b04a04; --tick: #15803d;
  flex: 1; min-height: 100vh; overflow: auto; background: var(--page); color: var(--body); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word }
@media (prefers-color-scheme: dark) {
  .door { --page: #111827; --card: #1f2937; --text: #f9fafb; --body: #d1d5db; --line: #374151; --link: #fb923c; --tick: #4ade80 }
}
.door * { box-sizing: border-box; margin: 0 }
.door > header, .door > main { display: grid; gap: 12px; padding: 24px max(16px, 50% - var(--half, 540px)) }
.door.opening { --half: 230px }
.door > header { background: linear-gradient(135deg, #0f1f4b, #1a2f6a); color: #d5daf0 }
.door .brand { color: #fb923c; font-weight: 700; letter-spacing: .08em; text-transform: uppercase }
.door h1 { color: #fff; font-size: 1.75rem; line-height: 1.2 }
.door h2, .door h3, .door strong, .door legend, .door summary { color: var(--text); font-weight: 700 }
.door h3 { font-size: inherit }
.door h4 { font-size: .75rem; letter-spacing: .06em; text-transform: uppercase }
.door a { color: var(--link); font-weight: 600 }
.door nav { display: flex; flex-wrap: wrap; gap: 8px }
.door nav a { padding: 10px 16px; border-radius: 22px; background: #2c3b74; color: #fff; text-decoration: none }
.door nav a.main { background: #bf5105 }
.door section, .door article { display: grid; gap: 10px; align-content: start }
.door section { padding-bottom: 20px }
.door .cards { display: grid; gap: 12px; grid-template-columns: repeat(auto-fill, minmax(min(320px, 100%), 1fr)) }
.door article { padding: 16px; border: 1px solid var(--line); border-radius: 16px; background: var(--card); font-size: .9375rem }
.door .cards:empty { display: none }
.door summary { padding: 10px 0; cursor: pointer }
.door details > div { margin-top: 10px }
.door fieldset { display: flex; gap: 8px; max-width: 560px; padding: 6px 0 0; border: 0 }
.door label { flex: 1; display: flex; align-items: center; gap: 8px; padding: 10px 12px; border: 1px solid var(--line); border-radius: 14px; background: var(--card); font-size: .9375rem; cursor: pointer }
.door label:has(:checked) { background: #2c3b74; color: #fff; accent-color: #fb923c }
.door form:has([value=small]:checked) ~ * .other, .door form:has([value=other]:checked) ~ * .small { display: none }
.door .price { display: flex; justify-content: space-between; gap: 12px; font-size: 1.0625rem }
.door .price b { color: var(--link); white-space: nowrap }
.door ul { padding-left: 1.3em }
.door .in { list-style: '✓  ' }
.door .in ::marker { color: var(--tick) }
.door .out { list-style: '×  ' }`;
