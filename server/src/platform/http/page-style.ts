/** The app's colours and sizes, so that a page looks at home inside it. */
export const STYLE = `
:root {
  color-scheme: light dark;
  --page: #F6F7FB; --card: #FFFFFF; --input: #F7F8FA; --outline: #8B919E;
  --text: #1F2230; --muted: #5F6673; --danger: #B91C1C; --success: #13753A; --success-tint: #E7F6EC;
  --danger-tint: #FDECEC; --link: #C2185B;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0F0E1A; --card: #1A1830; --input: #221F3C; --outline: #716E96;
    --text: #F4F4FA; --muted: #A9A7C4; --danger: #FF9494; --success: #5EDC9A; --success-tint: #14322A;
    --danger-tint: #3F1A22; --link: #FF8AB3;
  }
}
* { box-sizing: border-box; margin: 0; }
body { padding: 16px; background: var(--page); color: var(--text); font: 1rem/1.45 system-ui, sans-serif; }
main { max-width: 648px; margin: auto; padding: 20px; border-radius: 16px; background: var(--card); overflow-wrap: anywhere; }
main, form { display: grid; gap: 16px; }
h1 { font-size: 1.25rem; line-height: 1.3; }
h2 { margin-top: 8px; font-size: 1.0625rem; line-height: 1.3; }
p, li { color: var(--muted); }
ul { display: grid; gap: 8px; padding-left: 20px; }
.field { display: grid; gap: 4px; font-size: 0.875rem; }
label { font-weight: 600; }
input, button, .button { width: 100%; min-height: 52px; padding: 0 12px; border-radius: 12px; font: inherit; font-size: 1rem; }
input { border: 1px solid var(--outline); background: var(--input); color: inherit; }
input[aria-invalid='true'] { border-color: var(--danger); }
fieldset { min-width: 0; padding: 0; border: 0; }
legend { margin-bottom: 4px; padding: 0; font-weight: 600; }
.choice { display: flex; flex-wrap: wrap; gap: 8px; }
.choice label { display: flex; flex: 1; gap: 6px; align-items: center; min-height: 52px; padding: 0 10px; border: 1px solid var(--outline); border-radius: 12px; white-space: nowrap; cursor: pointer; }
.choice label:has(:checked) { border-color: var(--link); box-shadow: 0 0 0 1px var(--link); }
.choice input { flex: none; width: 18px; min-height: 18px; accent-color: var(--link); }
.option { display: grid; gap: 16px; }
fieldset:has(label:last-child :checked) + .option, fieldset:has(label:first-child :checked) + .option + .option { display: none; }
dl { padding: 4px 16px 16px; border-radius: 12px; background: var(--input); }
dt { margin-top: 12px; color: var(--muted); font-size: 0.875rem; }
dd { font-size: 1.125rem; font-weight: 600; font-variant-numeric: tabular-nums; }
[role='alert'] { color: var(--danger); }
a { display: grid; place-content: center; min-height: 44px; color: var(--link); font-weight: 600; text-align: center; }
p a { display: inline; }
button, .button { border: 0; background: #C2185B; color: #FFFFFF; font-weight: 700; text-decoration: none; cursor: pointer; }
.secondary { border: 1px solid var(--outline); background: none; color: var(--text); }
button:active, a:active { opacity: 0.7; }
.amount { font-size: 2rem; line-height: 1.2; }
.small { font-size: 0.875rem; }
.alert { padding: 12px; border-radius: 12px; background: var(--danger-tint); }
.tick { width: 56px; border-radius: 50%; background: var(--success-tint); color: var(--success); font-size: 28px; line-height: 56px; text-align: center; }
`;
