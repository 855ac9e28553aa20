import { lightPalette as ink } from '@/design/tokens';
import { markup } from './markup';

// The print view cannot load the app's font files, so reports use the system's.
export const PRINT_STYLES = markup`
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 11.5px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${ink.text};
  background: ${ink.card}; overflow-wrap: break-word; -webkit-text-size-adjust: none }
@media screen { body { padding: 24px } }
svg { display: block }
.wide svg { width: 100%; height: auto }
header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 8px;
  border-bottom: 3px solid ${ink.sky} }
h1 { font-size: 20px }
h2 { font-size: 13px; margin-bottom: 5px; color: ${ink.sky}; break-after: avoid }
.lead { font-size: 13px }
.brand { text-align: right; color: ${ink.muted} }
.brand b { font-size: 16px; color: ${ink.sky} }
.small { font-size: 9px; color: ${ink.muted} }
p.small { white-space: pre-wrap }
section > p.small { margin-top: 4px }
.big { font-size: 20px; font-weight: 700; line-height: 1.2 }
section, footer, .lows, .tiles { margin-top: 11px; break-inside: avoid }
footer { padding-top: 6px; border-top: 1px solid ${ink.outline} }
footer p + p { margin-top: 3px }
footer b { color: ${ink.text} }
.lows { padding: 7px 12px; border: 2px solid ${ink.low}; border-left-width: 10px; border-radius: 10px;
  background: ${ink.lowTint}; font-size: 12.5px }
.lows p:first-child, .low { font-weight: 700; color: ${ink.low} }
.split { display: flex; justify-content: space-between; gap: 20px }
.grow { flex: 1; min-width: 0 }
.ring { display: flex; align-items: center; gap: 10px }
.tiles { display: flex; gap: 8px }
.tiles > div { flex: 1; padding: 7px 10px; border: 1px solid ${ink.outline}; border-radius: 12px }
.tiles.plain > div { border: 0; padding: 0 }
.bar { display: flex; gap: 2px; height: 20px; margin-bottom: -5px }
.bar i { min-width: 3px }
.bar i, .key { border: 1px solid ${ink.text}; border-radius: 3px }
.key { display: inline-block; width: 10px; height: 10px; margin-right: 4px }
table { width: 100%; border-collapse: collapse }
tr { break-inside: avoid }
th, td { padding: 2.5px 8px 2.5px 0; text-align: left; vertical-align: top; border-bottom: 1px solid ${ink.line} }
thead th { border-bottom-color: ${ink.text}; white-space: nowrap }
.facts { table-layout: fixed }
.facts th { width: 92px }
.nights { break-before: page; font-size: 10px }
.nights td { vertical-align: middle }
.nights td:first-child { white-space: nowrap }
.nights tr > :nth-child(n + 4) { text-align: right; padding: 2.5px 0 2.5px 9px }
`;
