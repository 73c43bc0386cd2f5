import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from '../branding';

function declareVariables(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const STYLE_SHEET = `
@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url(figtree.woff2) format('woff2');
}

:root { color-scheme: light dark; ${declareVariables(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareVariables(DARK_COLORS)} } }

* { box-sizing: border-box; margin: 0; }
body {
  display: flex;
  min-height: 100svh;
  padding: 24px 24px 8svh;
  background: var(--background);
  color: var(--text);
  font: 1.0625rem/1.4 ${FONT_FAMILY};
  overflow-wrap: anywhere;
}
main { width: 100%; max-width: 400px; margin: auto; }

.logo { display: block; height: clamp(56px, 11svh, 92px); margin: 0 auto 20px; }
.logo rect { stroke: var(--background); }
h1, .subtitle { text-align: center; text-wrap: balance; }
h1 { font-size: clamp(1.375rem, 7.2vw, 2rem); line-height: 1.15; letter-spacing: -0.02em; }
.subtitle { margin-top: 8px; color: var(--mutedText); }
b { color: var(--text); font-weight: 600; }

form { margin-top: 24px; }
label { display: block; margin: 16px 4px 6px; color: var(--mutedText); font-size: 0.875rem; font-weight: 600; }
input, button { width: 100%; min-height: 52px; padding: 8px 16px; font: inherit; }
input { border: 1px solid var(--border); border-radius: 14px; background: var(--surface); color: inherit; outline-offset: -2px; }
input:focus { outline: 2px solid var(--accent); }
input[aria-invalid='true'] { border-color: var(--danger); outline-color: var(--danger); }
.hint, .error { display: flex; gap: 6px; margin: 6px 4px 0; color: var(--mutedText); font-size: 0.875rem; }
.error { color: var(--danger); font-weight: 600; }
.error svg { flex: none; width: 1.25em; height: 1.4em; }

button { margin-top: 24px; border: 0; border-radius: 16px; background: var(--accent); color: var(--onAccent); font-weight: 600; cursor: pointer; }
button:active { opacity: 0.8; }
button:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

ol { margin-top: 24px; padding: 12px 20px; border-radius: 20px; background: var(--surface); counter-reset: step; }
li { display: flex; align-items: baseline; gap: 12px; padding: 8px 0; counter-increment: step; }
li::before {
  content: counter(step);
  flex: none;
  width: 2em;
  border-radius: 50%;
  background: var(--accentTint);
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 2;
  text-align: center;
}
`;
