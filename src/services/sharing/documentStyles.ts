import { backgroundGradient } from '@/theme/tokens';

import { markup } from './markup';

/** Dark text on white paper, with status colors darkened to keep a 4.5:1 contrast ratio. */
export const DOCUMENT_STYLES = markup`<style>
  @page { margin: 36pt; }
  * { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  body {
    font: 10.5pt/1.45 -apple-system, Roboto, 'PingFang SC', 'Noto Sans CJK SC', sans-serif;
    color: #1B1B3A;
    overflow-wrap: anywhere;
  }
  h1 { font-size: 21pt; line-height: 1.25; }
  h2 { font-size: 12pt; }
  header {
    padding: 16pt 18pt;
    border-radius: 12pt;
    color: white;
    background: linear-gradient(110deg, ${backgroundGradient.colors.join(', ')});
  }
  header .brand { color: #7DF0C5; font-weight: 600; }
  header .status { padding: 3pt 10pt; border-radius: 20pt; background: white; }
  .disclaimer { margin-top: 6pt; text-align: center; }
  .card {
    margin-top: 10pt;
    padding: 11pt 14pt;
    border: 1px solid #D9DBEA;
    border-radius: 10pt;
    page-break-inside: avoid;
  }
  .card > * + * { margin-top: 5pt; }
  .notice { border-color: #E6C25A; background: #FFF9E5; }
  .row { display: flex; align-items: center; justify-content: space-between; gap: 12pt; }
  .row.top { align-items: flex-start; }
  .fill { flex: 1; min-width: 0; }
  .right { text-align: right; }
  .center { text-align: center; }
  .muted { color: #5B5F80; font-size: 9pt; }
  .figure { font-size: 16pt; font-weight: 700; }
  .note { white-space: pre-wrap; }
  .status { font-weight: 600; white-space: nowrap; }
  .ok { color: #0B7A53; }
  .fair, .partial, .outdated, .uncertain { color: #1668A3; }
  .attention { color: #8A6100; }
  .urgent { color: #B92323; }
  .neutral { color: #5B5F80; }
  .track { position: relative; height: 7pt; border-radius: 4pt; background: #E8E9F3; overflow: hidden; }
  .track > div { height: 100%; }
  .column.track { height: 48pt; }
  .column.track > div { position: absolute; bottom: 0; width: 100%; }
  .column.track > .limit { border-top: 1.5pt dashed #B92323; }
  .number {
    flex: none;
    width: 17pt;
    border-radius: 9pt;
    font-size: 9pt;
    font-weight: 700;
    line-height: 17pt;
    text-align: center;
  }
  .finding { margin-top: 6pt; gap: 7pt; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 4pt 10pt 4pt 0; white-space: nowrap; }
  svg { display: block; flex: none; }
  img, .photo { border-radius: 7pt; }
  .photo { background: #EEEFF7; }
  .unbroken, figure, tr, .defect, .question { page-break-inside: avoid; }
  h2.section { margin: 14pt 0 5pt; font-size: 13pt; page-break-after: avoid; }
  .map { flex: 1; min-width: 0; }
  .map svg { width: 100%; height: 172pt; }
  .legend { margin-top: 3pt; text-align: center; }
  .legend span { margin: 0 5pt; white-space: nowrap; }
  .legend i { display: inline-block; width: 8pt; height: 8pt; margin-right: 3pt; border: 1px solid #8C90AC; border-radius: 2pt; }
  .tiles { display: grid; grid-template-columns: repeat(6, 1fr); gap: 7pt; }
  .tile { display: block; width: 100%; min-height: 60pt; }
  .crop { flex: none; display: block; width: 38pt; height: 38pt; border-radius: 6pt; }
  .condition { font-size: 10pt; line-height: 1.35; }
  header.cover { display: flex; padding: 0; overflow: hidden; }
  .cover .fill { padding: 14pt 18pt; }
  .cover .picture { flex: none; width: 36%; background-position: center; background-size: cover; }
  .cover .badge { margin-top: 8pt; }
  .cover .status { margin-right: 5pt; }
  .overview { margin-top: 8pt; }
  .checks { flex: none; width: 30%; }
  .checks p + p { margin-top: 7pt; }
  .defect { display: flex; align-items: center; gap: 9pt; padding: 4pt 0; border-top: 1px solid #D9DBEA; }
  .defect .outcome { flex: none; text-align: right; }
  .quote { display: inline-block; min-width: 62pt; }
  .symbol { font-size: 16pt; font-weight: 700; line-height: 38pt; text-align: center; }
  .dense { display: grid; grid-template-columns: 1fr 1fr; column-gap: 16pt; font-size: 9pt; }
  .dense .defect { gap: 6pt; padding: 3pt 0; }
  .dense .crop { width: 28pt; height: 28pt; line-height: 28pt; }
  .dense .muted { font-size: 8pt; }
  .dense .quote { display: block; min-width: 0; }
  .total { padding: 3pt 0; border-top: 1px solid #8C90AC; }
  .total + .total { border-top: none; }
  .question + .question, .advice p { margin-top: 5pt; }
  .photos { display: grid; grid-template-columns: 1fr 1fr; gap: 10pt 14pt; }
  .photos figcaption { margin-top: 3pt; }
  .lines td { border-top: 1px solid #D9DBEA; }
  .compact td { padding-top: 1pt; padding-bottom: 1pt; }
  td.wide { width: 100%; white-space: normal; }
  td:last-child { padding-right: 0; }
  .spectrogram { width: 48%; height: 78pt; }
</style>`;
