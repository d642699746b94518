/** The app's colors, type and card shape. Fonts come from the device, so a page loads no file. */
export const BASE_STYLES = `
:root {
  color-scheme: dark;
  --background: #0f131c;
  --card: rgb(255 255 255 / 4%);
  --border: rgb(255 255 255 / 8%);
  --text: #dfe2ef;
  --text-secondary: #c2c6d8;
  --text-muted: #8c90a1;
  --action-tint: #b3c5ff;
  --gold: #f4c300;
  --gold-tint: #ffe399;
  --success: #00e297;
  --error: #ffb4ab;
}
* { box-sizing: border-box; margin: 0; }
body {
  min-height: 100vh;
  background: linear-gradient(rgb(0 102 255 / 16%), transparent 320px) no-repeat var(--background);
  color: var(--text);
  font: 1rem/1.5 Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  overflow-wrap: anywhere;
}
main, footer { max-width: 760px; margin: 0 auto; padding: 32px 20px; }
main { display: grid; gap: 16px; padding-bottom: 0; }
footer { color: var(--text-muted); font-size: 0.875rem; font-weight: 600; text-align: center; }
h1 { font-size: 1.75rem; font-weight: 700; line-height: 1.2; }
h2 { font-size: 1.25rem; font-weight: 600; line-height: 1.3; }
a { color: var(--action-tint); }
ul { padding-left: 20px; }
.card {
  display: grid;
  gap: 8px;
  align-content: start;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}
.label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.secondary { color: var(--text-secondary); }
.muted { color: var(--text-muted); font-size: 0.875rem; }
`;
