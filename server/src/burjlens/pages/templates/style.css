:root {
  color-scheme: light dark;
  --screen: #f8fafc;
  --surface: #ffffff;
  --divider: #e2e8f0;
  --text-primary: #0f172a;
  --text-secondary: #5b6b82;
  --brand: #2563eb;
  --brand-tint: #eaf1ff;
  --danger-text: #dc2626;
}
@media (prefers-color-scheme: dark) {
  :root {
    --screen: #0b1220;
    --surface: #172033;
    --divider: #263349;
    --text-primary: #f8fafc;
    --text-secondary: #94a3b8;
    --brand: #60a5fa;
    --brand-tint: #1b2f57;
    --danger-text: #f87171;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 0.5rem 1rem 2rem;
  background: var(--screen);
  color: var(--text-primary);
  font: 1rem/1.6 Inter, "IBM Plex Sans Arabic", system-ui, sans-serif;
  overflow-wrap: anywhere;
}
a { color: var(--brand); font-weight: 600; text-decoration: none; }
a:hover, p a, li a { text-decoration: underline; }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
header, nav { display: flex; flex-wrap: wrap; align-items: center; gap: 0 1.25rem; }
header { justify-content: space-between; min-height: 3.5rem; }
header strong { font-size: 1.25rem; letter-spacing: -0.02em; }
header a, nav a { display: inline-flex; align-items: center; min-height: 2.75rem; }
nav { justify-content: center; margin-top: 1rem; font-size: 0.9375rem; }
main { padding: 1.5rem; border: 1px solid var(--divider); border-radius: 1rem; background: var(--surface); }
main > :first-child { margin-top: 0; }
main > :last-child { margin-bottom: 0; }
h1 { margin: 1rem 0 0.5rem; font-size: 1.6875rem; line-height: 1.25; }
h2 { margin: 1.75rem 0 0.25rem; font-size: 1.125rem; }
p, ul { margin: 0.5rem 0; color: var(--text-secondary); }
ul { padding-inline-start: 1.25rem; }
li + li { margin-top: 0.375rem; }
strong { color: var(--text-primary); }
footer p { text-align: center; font-size: 0.8125rem; }
.icon-tile { display: grid; place-items: center; width: 4rem; height: 4rem; border-radius: 1.125rem; background: var(--brand-tint); color: var(--brand); }
label { display: block; margin: 1.25rem 0 0.375rem; font-weight: 600; }
input, .button { width: 100%; min-height: 3.125rem; padding: 0.625rem 1rem; border-radius: 0.875rem; font: inherit; }
input { border: 1px solid var(--text-secondary); background: var(--screen); color: inherit; }
input[aria-invalid] { border-color: var(--danger-text); }
.error { color: var(--danger-text); font-weight: 500; }
.button { display: grid; place-items: center; margin-top: 0.75rem; border: 0; background: #2563eb; color: #ffffff; font-weight: 600; cursor: pointer; }
.button:hover { text-decoration: none; }
.button:active { opacity: 0.8; }
.button.secondary { background: var(--brand-tint); color: var(--brand); }
.button.danger { background: #dc2626; }
p + .button { margin-top: 1.25rem; }
