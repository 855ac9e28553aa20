import { tagLabels } from '@/core/journal/journal';
import type { NightAnalysis } from '@/core/night/night';
import type { Trends } from '@/core/trends/trends';
import { doseScene } from '@/design/charts/doseScene';
import { nightScene } from '@/design/charts/nightScene';
import { nightText } from '@/i18n/catalogue/night';
import {
  badgeOf,
  cautions,
  lowLines,
  readingFigure,
  windowLine,
} from '@/i18n/catalogue/nightStory';
import { reportText } from '@/i18n/catalogue/report';
import { trendsText } from '@/i18n/catalogue/trends';
import { coverage, NO_FIGURE, percent, sentences, type Format } from '@/i18n/format';
import type { PrintJob } from '@/services/documents/documents';
import { markup, sceneMarkup, type Content, type Markup } from './markup';
import { CHART_WIDTH, printJob, section, smallPrint, type ReportContext } from './paper';
import { summaryPage } from './summaryPage';

function table(heads: string[], rows: Content[][]): Markup {
  return markup`<table>
    <thead><tr>${heads.map((head) => markup`<th>${head}</th>`)}</tr></thead>
    <tbody>${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}</tbody>
  </table>`;
}

function nightRow(night: NightAnalysis, { format, journal, tags }: ReportContext): Content[] {
  return [
    [
      markup`<b>${format.date(night.nightDate, 'medium')}</b>`,
      smallPrint(windowLine(night, format)),
    ],
    sceneMarkup(nightScene(night, { width: 225, height: 68, fontSize: 7 }, format, 'thumbnail')),
    [
      lowLines(night, format).map((line) => markup`<p class="low">${line}</p>`),
      markup`<p>${badgeOf(night)}</p>`,
      smallPrint(sentences(...cautions(night, format))),
      smallPrint(tagLabels(journal[night.nightDate], tags).join(', ')),
    ],
    ...[night.nadirMgdl, night.peakMgdl, night.wakingMgdl].map((mgdl) =>
      readingFigure(night, mgdl, format),
    ),
    markup`<b>${night.riseMgdl === null ? NO_FIGURE : format.signed(night.riseMgdl)}</b>`,
    night.tirPct === null ? NO_FIGURE : percent(night.tirPct),
    coverage(night.coveragePct),
  ];
}

function nightByNight(nights: NightAnalysis[], context: ReportContext): Markup {
  const { night, curve, result, inRange, covered } = reportText.columns;
  const { nadir, peak, waking, rise } = nightText;
  const heads = [night, curve, result, nadir, peak, waking, rise, inRange, covered];
  const rows = nights.map((each) => nightRow(each, context));
  return markup`<div class="nights"><h2>${reportText.eachNight(context.format.unit)}</h2>${table(heads, rows)}</div>`;
}

function tagEffects(trends: Trends, format: Format): Content {
  const rows = trends.tagEffects.map(({ tag, effectMgdl, tagged, untaggedCount, p }) => [
    tag.label,
    format.change(effectMgdl),
    tagged.length,
    untaggedCount,
    trendsText.verdict(p),
  ]);
  return (
    rows.length > 0 &&
    section(
      reportText.tagEffects,
      table(reportText.tagColumns, rows),
      smallPrint(reportText.tagKey),
    )
  );
}

function doseWeek({ doseWeek: days }: Trends, format: Format): Content {
  if (days.length === 0) return null;
  const scene = doseScene(days, { width: CHART_WIDTH * 0.7, fontSize: 10 }, format);
  return section(trendsText.dose.title, sceneMarkup(scene), smallPrint(reportText.doseKey));
}

/** For a period with at least one night. */
export function weeksReport(trends: Trends, context: ReportContext): PrintJob {
  return printJob(reportText.weeksFile(trends.period.range), context, [
    summaryPage(trends, context),
    nightByNight(trends.period.nights, context),
    tagEffects(trends, context.format),
    doseWeek(trends, context.format),
  ]);
}
