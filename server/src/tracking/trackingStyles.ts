export const TRACKING_STYLES = `
header { display: grid; gap: 4px; margin-bottom: 4px; }
.carrier { color: var(--action-tint); font-weight: 600; }
.columns {
  display: grid;
  gap: 16px;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
}
.progress { display: flex; margin: 12px -12px 0; padding: 0; list-style: none; }
.progress li {
  position: relative;
  flex: 1;
  color: var(--text-muted);
  font-size: 0.75rem;
  line-height: 1.25;
  text-align: center;
}
.progress li::before {
  content: '';
  display: block;
  width: 20px;
  height: 20px;
  margin: 0 auto 8px;
  border: 2px solid;
  border-radius: 50%;
  font-weight: 700;
  line-height: 20px;
}
.progress li + li::after {
  content: '';
  position: absolute;
  top: 11px;
  right: calc(50% + 16px);
  width: calc(100% - 32px);
  border-top: 2px solid;
  opacity: 0.5;
}
/* One word a line, so that neighboring labels do not run together. */
@media (max-width: 420px) { .progress li { word-spacing: 100vw; } }
.progress .complete { color: var(--success); }
.progress .complete::before { content: '✓'; }
.progress [aria-current] { color: var(--gold); font-weight: 600; }
.progress [aria-current]::before { background: radial-gradient(var(--gold) 5px, transparent 6px); }
.live, .warning { font-size: 0.875rem; }
.live, .delivery { color: var(--success); }
.warning { color: var(--gold-tint); }
.pickup { color: var(--gold); }
.address { white-space: pre-line; }
dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px 16px;
  margin-top: 4px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}
dt { color: var(--text-muted); }
dd { text-align: right; text-wrap: balance; font-variant-numeric: tabular-nums; }
.note { text-align: center; }
.expired { margin-top: 15vh; padding: 40px 20px; text-align: center; }
`;
