import { paletteOf } from '@/constants/themes';
import { SERIF_FAMILY } from '@/src/domain/compass/drawing';
import { writable, type Markup } from '@/src/domain/export/markup';
import { PAGE_MM } from '@/src/domain/export/paper';
import { shortened } from '@/src/domain/projects/names';

const { primary, secondary, text, border, outline, tint, warning, danger, position } = paletteOf(
  'jade',
  'light',
);
const FOOTER_CHARACTERS = 50;

/** Every character is escaped, so that no name can end the string or the style sheet. */
function quoted(words: string): string {
  return `"${Array.from(writable(words), (character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;
}

function sansFor(language: string): string {
  const [script, windows] = language === 'zh-Hant' ? ['TC', 'JhengHei'] : ['SC', 'YaHei'];
  return `-apple-system, Roboto, "Segoe UI", "PingFang ${script}", "Noto Sans CJK ${script}", "Microsoft ${windows}", sans-serif`;
}

const TEXT = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${text}; font-size: 9pt; line-height: 1.4; overflow-wrap: anywhere; font-variant-numeric: tabular-nums; }
h1 { font-size: 22pt; line-height: 1.2; }
h2 { color: ${primary}; font-size: 15pt; border-bottom: 1.5pt solid; padding-bottom: 1mm; margin: 10mm 0 3mm; }
h3 { font-size: 11pt; margin: 6mm 0 2mm; }
h4 { font-size: 9pt; margin: 3.5mm 0 1mm; }
h2, h3, h4, .opening { break-after: avoid; }
h2 small, h3 small { color: ${secondary}; font-size: 8.5pt; font-weight: 400; margin-left: 2mm; }
p { white-space: pre-line; margin-top: 1.5mm; }
svg { display: block; width: 100%; }
.masthead { display: flex; justify-content: space-between; color: ${primary}; font-size: 10pt; font-weight: 700; border-bottom: 2pt solid; padding-bottom: 1.5mm; margin-bottom: 4mm; }
.quiet, figcaption { color: ${secondary}; font-size: 8pt; }
p.quiet { break-before: avoid; }
.serif { font-family: ${SERIF_FAMILY}, serif; }
.lead { color: ${primary}; font-size: 13pt; font-weight: 700; margin: 0 0 2mm; }
.lead .serif { color: ${text}; font-weight: 400; white-space: nowrap; margin-left: 2mm; }
.summary { color: ${primary}; font-size: 10pt; font-weight: 700; margin: 0 0 1mm; }
.whole, .opening, tr, figure, dl > div { break-inside: avoid; }
.beside { display: flex; gap: 6mm; align-items: flex-start; }
.beside > :first-child { flex: none; width: 50%; }
.beside > .dial { width: 36%; }
.beside > :last-child { flex: 1; }
.mark { color: ${warning}; font-size: 7.5pt; font-weight: 400; white-space: nowrap; }`;

const TABLES = `
table { width: 100%; border-collapse: collapse; font-size: 8pt; margin-top: 2.5mm; }
h3 + table, h4 + table { margin-top: 0; }
th { background: ${tint}; color: ${primary}; text-align: left; vertical-align: bottom; overflow-wrap: normal; word-break: keep-all; }
th, td { padding: 1mm 1.6mm; }
td { border-bottom: 0.5pt solid ${border}; vertical-align: top; white-space: pre-line; min-width: 16mm; }
th.number, td.number { text-align: right; }
td.number, td.short { white-space: pre; min-width: 0; }
dl > div { display: flex; gap: 4mm; padding: 1mm 0; border-bottom: 0.5pt solid ${border}; }
dt { flex: none; width: 50%; color: ${secondary}; }
.dial + div dt, .palaces + div dt { width: 36%; }
dd { flex: 1; white-space: pre-line; }
dl.wide { font-size: 8pt; }
dl.wide dt { width: 19%; }
dl.strip { display: flex; border: 0.5pt solid ${outline}; margin: 4mm 1px 0; }
dl.strip > div { display: block; flex: auto; padding: 1.5mm 3mm; border: 0; }
dl.strip > div + div { border-left: 0.5pt solid ${outline}; }
dl.strip dt { width: auto; min-width: 20mm; font-size: 7.5pt; }
dl.strip dd { font-weight: 700; }
.palaces { display: grid; grid-template-columns: repeat(3, 1fr); border: 0.5pt solid ${outline}; text-align: center; }
.beside > .palaces { width: 42%; }
.palaces > div { border: 0.5pt solid ${outline}; padding: 1.5mm; }
.palaces .named { background: ${tint}; }
.palaces b { display: flex; justify-content: space-around; font-size: 13pt; }`;

const DRAWINGS = `
.plan { font-size: 10.5px; }
.plan path, .key path { fill: none; stroke-width: 1.4; stroke-linejoin: round; stroke-linecap: round; }
.plan text { fill: ${text}; text-anchor: middle; }
.plan .building { font-weight: 700; font-size: 11.5px; }
.plan text.length { fill: ${secondary}; font-size: 9.5px; }
.plan text.facing { fill: ${danger}; }
.plan .halo text { fill: #fff; stroke: #fff; stroke-width: 3; stroke-linejoin: round; }
svg path.frame { stroke: ${outline}; stroke-width: 0.8; }
svg path.grid { stroke: ${border}; stroke-width: 0.5; }
svg path.line { stroke: ${primary}; }
svg path.polygon { stroke: ${primary}; fill: ${primary}; fill-opacity: 0.12; }
svg path.axis { stroke: ${position}; stroke-dasharray: 9 3 1 3; }
svg path.facing { stroke: ${danger}; }
svg path.rule { stroke: ${text}; }
svg path.needle { fill: ${text}; }
circle.point { fill: ${primary}; }
circle.constructed { fill: #fff; stroke: ${warning}; stroke-width: 1.5; }
circle.place { fill: ${outline}; stroke: ${border}; stroke-width: 3; }
.legend { display: flex; flex-wrap: wrap; gap: 1mm 4mm; margin-top: 1.5mm; }
svg.key { display: inline-block; width: 6mm; vertical-align: middle; margin-right: 1mm; }
.photos { display: flex; gap: 5mm; margin-bottom: 4mm; }
.photos figure { width: calc(50% - 2.5mm); }
.photos img { display: block; max-width: 100%; max-height: 85mm; margin-bottom: 1mm; }
.overlay { position: relative; margin-right: 1px; border: 0.5pt solid ${outline}; }
.overlay img { display: block; width: 100%; }
.overlay svg { position: absolute; top: 0; height: 100%; }`;

export function styleSheet(title: string, language: string, serifUri: string | null): Markup {
  const footer = `font: 7.5pt ${sansFor(language)}; color: ${secondary};`;
  const page = `
@page {
  size: A4;
  margin: ${PAGE_MM.margin}mm;
  @top-left { content: ""; }
  @bottom-left { content: ${quoted(shortened(title, FOOTER_CHARACTERS))}; ${footer} }
  @bottom-right { content: counter(page) " / " counter(pages); ${footer} }
}
html { font-family: ${sansFor(language)}; }`;
  const serif = serifUri ? `@font-face { font-family: ${SERIF_FAMILY}; src: url("${serifUri}"); }` : '';
  return { source: serif + page + TEXT + TABLES + DRAWINGS };
}
