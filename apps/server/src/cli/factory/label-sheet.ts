import escapeHtml from 'escape-html';
import type { Label, LabelOptions } from './labels';

const LABELS_PER_PAGE = 25;
const TRANSPORT_NAMES = { ble: 'Bluetooth', softap: 'hotspot' };

/** Five rows of five labels measure 180 × 235 mm, which fits both A4 and US Letter. */
const STYLE_SHEET = `
@page { margin: 12mm; }
body { margin: 0; background: #fff; color: #000; font: 8pt/1.35 system-ui, sans-serif; }
section { width: 180mm; margin: 0 auto; }
section + section { break-before: page; }
header { display: flex; justify-content: space-between; gap: 8mm; margin-bottom: 3mm; }
header > :last-child { white-space: nowrap; }
ul { display: grid; grid-template-columns: repeat(5, 36mm); margin: 0; padding: 0; }
li { height: 47mm; list-style: none; text-align: center; break-inside: avoid; }
li { box-sizing: border-box; border: 1px solid #bbb; margin: 0 -1px -1px 0; }
li > * { display: block; margin: 0 auto; }
svg { width: 32mm; height: 32mm; padding-top: 1mm; }
li b, small { font-family: ui-monospace, Menlo, Consolas, monospace; }
li b { font-size: 10pt; }
small { font-size: 6.5pt; }
@media screen { section { margin-block: 12mm; } }`;

function formatLabel({ nodeId, name, pop, qrCodeSvg }: Label): string {
  return `<li>${qrCodeSvg}<b>${escapeHtml(name)}</b>
<span>Code <b>${escapeHtml(pop)}</b></span>
<small>${escapeHtml(nodeId)}</small></li>`;
}

/** Returns a self-contained HTML document. */
export function formatLabelSheet(labels: Label[], { transport, security }: LabelOptions): string {
  const pageCount = Math.ceil(labels.length / LABELS_PER_PAGE);
  const pages: string[] = [];
  for (let startIndex = 0; startIndex < labels.length; startIndex += LABELS_PER_PAGE) {
    const items = labels.slice(startIndex, startIndex + LABELS_PER_PAGE).map(formatLabel);
    pages.push(`<section><header>
<span>Set-up by ${TRANSPORT_NAMES[transport]}, security ${security}.
A label's last line names the directory with its board's fctry.bin.<br>
An Arduino sketch matches its label only if it reads name and code from the fctry partition.</span>
<span>Page ${pages.length + 1} of ${pageCount}</span>
</header><ul>${items.join('\n')}</ul></section>`);
  }
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Device labels</title><style>${STYLE_SHEET}</style></head>
<body>${pages.join('\n')}</body>
</html>
`;
}
