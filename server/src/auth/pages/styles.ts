/** The app's colours, type and spacing. */
export const styles = `
:root {
  color-scheme: light dark;
  --background: #fff; --surface: #fff; --raised: #f8f9fb; --text: #11181c; --secondary: #3c3c43; --muted: #616161;
  --rule: #e5e5ea; --brand: #e25b21; --filled: #ca4f1a; --accent: #a53f14; --danger: #b71d1d; --danger-fill: #dc26261f;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #040404; --surface: #1a1a1a; --raised: #242424; --text: #ecedee; --secondary: #b4b4b9;
    --muted: #a3a3a3; --rule: #353535; --accent: #ec8f66; --danger: #f98a8a; --danger-fill: #f871712e;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem/1.47 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  display: flex; flex-direction: column; min-height: 100dvh; max-width: 440px; margin: auto; padding: 8px 20px 24px;
}
header { display: flex; align-items: center; gap: 8px; min-height: 44px; font-weight: 600; }
header svg { flex: none; width: 28px; height: 28px; color: var(--brand); }
header a { margin: 0 -8px 0 auto; padding: 11px 8px; color: var(--accent); text-decoration: none; flex: none; }
main { margin: auto 0; padding: 24px 0 48px; display: grid; gap: 20px; }
form { display: grid; gap: 16px; }
h1 { font-size: 1.75rem; line-height: 1.21; }
h2 { font-size: 1.0625rem; }
hgroup { display: grid; gap: 4px; }
hgroup p, .hint, dt { color: var(--secondary); }
.hint { font-size: 0.875rem; }
.field { display: grid; gap: 6px; }
label { font-size: 0.875rem; font-weight: 600; }
input, button, .button { font: inherit; min-height: 48px; border-radius: 8px; }
input {
  width: 100%; padding: 0 12px; font-size: 1.0625rem; color: inherit;
  background: var(--surface); border: 1px solid var(--muted);
}
input[aria-invalid] { border-color: var(--danger); }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
input:focus-visible { outline-offset: -1px; }
button, .button {
  display: grid; place-content: center; padding: 8px 16px; border: 0; cursor: pointer; text-decoration: none;
  font-weight: 600; color: #fff; background: var(--filled);
}
:is(button, a):active { opacity: 0.75; }
[hidden] { display: none; }
.button.plain { color: var(--accent); background: none; border: 1px solid var(--muted); }
.secret { position: relative; }
.secret input { padding-right: 5.25rem; }
.secret button { position: absolute; inset: 0 0 0 auto; padding: 0 12px; color: var(--accent); background: none; }
.fault { padding: 12px; border-radius: 8px; color: var(--danger); background: var(--danger-fill); font-weight: 500; }
.people { gap: 8px; grid-template-columns: repeat(auto-fit, minmax(max(8rem, 40%), 1fr)); }
.people button {
  place-content: start; padding: 12px; text-align: start; border-radius: 12px;
  color: var(--accent); background: var(--raised); border: 1px solid var(--rule);
}
.people span { font-size: 0.875rem; font-weight: 400; color: var(--text); }
.divider { display: flex; align-items: center; gap: 12px; }
.divider::before, .divider::after { content: ''; flex: 1; border-top: 1px solid var(--rule); }
dl { display: grid; gap: 12px; padding: 16px; border-radius: 12px; background: var(--raised); border: 1px solid var(--rule); }
dd { font-size: 1.25rem; font-weight: 600; user-select: all; }
`;
