/** Uses borders and no backgrounds, which a WebView omits when it prints. */
export const INVOICE_STYLES = `
  @page { size: letter; margin: 0.5in; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: 100%; }
  body {
    color: black;
    font: 13px/1.4 'Helvetica Neue', Helvetica, Roboto, Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  h1 { font-size: 30px; line-height: 1; letter-spacing: 0.04em; margin-bottom: 12px; text-align: right; }
  h2, thead th { font-size: 10px; letter-spacing: 0.04em; text-transform: uppercase; }
  h2 { margin-bottom: 6px; padding-bottom: 4px; border-bottom: 1px solid silver; }
  section { margin-top: 24px; break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { text-align: left; vertical-align: top; }

  .columns { display: flex; gap: 32px; }
  .columns > * { flex: 1; min-width: 0; }
  .multiline { white-space: pre-line; }
  .reference { display: inline-block; margin-right: 16px; }
  .amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .carrier-name { font-size: 20px; line-height: 1.2; font-weight: bold; margin-bottom: 6px; }

  .summary { flex: 0 0 260px; }
  .summary th { font-weight: normal; white-space: nowrap; }
  .summary td { font-weight: bold; text-align: right; }

  .rows { margin-top: 24px; }
  .rows th { padding-bottom: 6px; border-bottom: 2px solid black; white-space: nowrap; }
  .rows td { padding: 7px 0; border-bottom: 1px solid silver; }
  .rows th + th, .rows td + td { padding-left: 16px; }

  .total { margin-top: 12px; break-before: avoid; font-weight: bold; text-align: right; }
  .total .amount { margin-left: 24px; font-size: 22px; }
  .notice { padding: 12px; border: 2px solid black; }
  .notice h2 { padding: 0; border: 0; }
`;
