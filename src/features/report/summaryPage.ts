import { CLASSIFICATIONS } from '@/core/night/night';
import type { Period } from '@/core/trends/period';
import { bandShares, MIN_PROFILE_NIGHTS } from '@/core/trends/spread';
import type { Trends } from '@/core/trends/trends';
import { overlayScene } from '@/design/charts/overlayScene';
import { profileScene } from '@/design/charts/profileScene';
import { CONSENSUS_BAND_COLOURS } from '@/design/tokens';
import { nightText } from '@/i18n/catalogue/night';
import { periodFigures } from '@/i18n/catalogue/periodFigures';
import { reportText } from '@/i18n/catalogue/report';
import { percent, sentences, type Format } from '@/i18n/format';
import { markup, sceneMarkup, type Content, type Markup } from './markup';
import {
  CHART_WIDTH,
  footer,
  heading,
  lowBox,
  section,
  smallPrint,
  type ReportContext,
} from './paper';

function figureTiles(trends: Trends, format: Format): Markup {
  const { analyzable, days, nights } = trends.period;
  const analyzed = {
    title: reportText.analyzable,
    value: reportText.outOf(analyzable.length, days),
    unit: '',
    basis: reportText.withoutReadings(days - nights.length),
  };
  const tiles = [analyzed, ...Object.values(periodFigures(trends, format))].map(
    ({ title, value, unit, basis }) =>
      markup`<div><p>${title}</p><p><span class="big">${value}</span> ${unit}</p>${smallPrint(basis)}</div>`,
  );
  return markup`<div class="tiles">${tiles}</div>`;
}

function classTiles({ counts }: Period): Markup {
  const tiles = CLASSIFICATIONS.map(
    (each) => markup`<div><span class="big">${counts[each]}</span> ${nightText.badge[each]}</div>`,
  );
  return markup`<div class="tiles">${tiles}</div>`;
}

function bands({ nights }: Period, format: Format): Markup {
  const shares = bandShares(nights);
  const ranges = reportText.bandRanges(format);
  const bar = shares.map(
    (share, band) =>
      share > 0 &&
      markup`<i style="flex:${share.toFixed(2)};background:${CONSENSUS_BAND_COLOURS[band]}"></i>`,
  );
  const key = shares.map(
    (share, band) => markup`<div>
      <i class="key" style="background:${CONSENSUS_BAND_COLOURS[band]}"></i>
      ${reportText.bandNames[band]} <b>${percent(share)}</b>${smallPrint(`${ranges[band]} ${format.unit}`)}
    </div>`,
  );
  return section(
    reportText.bands,
    markup`<div class="bar">${bar}</div><div class="tiles plain">${key}</div>`,
  );
}

function curves({ nights, analyzable }: Period, format: Format): Markup {
  const canvas = { width: CHART_WIDTH, height: 260, fontSize: 10.5 };
  const [scene, key] =
    analyzable.length >= MIN_PROFILE_NIGHTS
      ? [profileScene(analyzable, canvas, format), reportText.profileKey(analyzable.length)]
      : [overlayScene(nights, canvas, format), reportText.curvesKey];
  return section(
    reportText.profile,
    markup`<div class="wide">${sceneMarkup(scene)}</div>`,
    smallPrint(key),
  );
}

/** Stands alone: a clinician may read no further. */
export function summaryPage(trends: Trends, context: ReportContext): Content[] {
  const { period } = trends;
  const { format, settings } = context;
  const monitors = [...new Set(period.nights.flatMap((night) => night.trace.monitors))];
  const notes = sentences(
    `${reportText.monitor}: ${reportText.monitors(monitors)}.`,
    reportText.limitsOfPeriod(period, format),
  );
  return [
    heading(reportText.weeksTitle(period.days), format.dates(period.range), context),
    lowBox(reportText.lowsOfPeriod(period, format)) ||
      markup`<section class="lead">${reportText.noLows(period, settings, format)}</section>`,
    figureTiles(trends, format),
    classTiles(period),
    bands(period, format),
    curves(period, format),
    markup`<section>${notes}</section>`,
    footer(context),
  ];
}
