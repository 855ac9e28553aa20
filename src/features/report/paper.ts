// What both reports share: the sheet, its head and its small print.
import type { NightDate } from '@/core/calendar/dates';
import type { Journal, Tag } from '@/core/journal/journal';
import type { Thresholds } from '@/core/night/night';
import { commonText } from '@/i18n/catalogue/common';
import { legalText } from '@/i18n/catalogue/legal';
import { reportText } from '@/i18n/catalogue/report';
import type { Format } from '@/i18n/format';
import type { PrintJob } from '@/services/documents/documents';
import { markup, type Content, type Markup } from './markup';
import { PRINT_STYLES } from './printStyles';

export interface ReportContext {
  format: Format;
  settings: Thresholds;
  journal: Journal;
  tags: readonly Tag[];
  today: NightDate;
}

/** In CSS pixels. Charts then scale to the paper. */
export const CHART_WIDTH = 680;

const MARGIN_POINTS = 36;
const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PH',
  'CL',
  'CO',
  'CR',
  'DO',
  'GT',
  'PA',
  'PR',
  'SV',
  'VE',
];

export function heading(title: string, subtitle: string, { format, today }: ReportContext): Markup {
  return markup`<header>
    <div><h1>${title}</h1><p class="lead">${subtitle}</p></div>
    <div class="brand"><b>${commonText.appName}</b><p>${reportText.made(format.date(today, 'dated'))}</p></div>
  </header>`;
}

export function lowBox(lines: string[]): Content {
  return (
    lines.length > 0 &&
    markup`<div class="lows">${lines.map((line) => markup`<p>${line}</p>`)}</div>`
  );
}

export function section(title: string, ...contents: Content[]): Markup {
  return markup`<section><h2>${title}</h2>${contents}</section>`;
}

export function smallPrint(text: string): Content {
  return text && markup`<p class="small">${text}</p>`;
}

export function footer({ settings, format }: ReportContext): Markup {
  return markup`<footer class="small">
    <p><b>${reportText.thresholds(settings, format)}</b> ${reportText.method}</p>
    <p>${reportText.sources(format)}</p>
    <p><b>${legalText.disclaimer}</b></p>
  </footer>`;
}

export function printJob(fileName: string, { format }: ReportContext, body: Content[]): PrintJob {
  const paper = LETTER_REGIONS.includes(format.locale.region ?? '') ? 'Letter' : 'A4';
  const { source } = markup`<!doctype html><html lang="en"><head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>${fileName.replace(/\.pdf$/, '')}</title>
    <style>@page { size: ${paper}; margin: ${MARGIN_POINTS}pt } ${PRINT_STYLES}</style>
  </head><body>${body}</body></html>`;
  return { fileName, html: source, paper, margin: MARGIN_POINTS };
}
