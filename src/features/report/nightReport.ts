import { tagLabels } from '@/core/journal/journal';
import { isAnalyzable, type NightAnalysis } from '@/core/night/night';
import { nightScene, type Landmark } from '@/design/charts/nightScene';
import { rangeParts, ringScene } from '@/design/charts/ringScene';
import { nightText } from '@/i18n/catalogue/night';
import * as story from '@/i18n/catalogue/nightStory';
import { reportText } from '@/i18n/catalogue/report';
import { NO_FIGURE, percent, sentences, type Format } from '@/i18n/format';
import type { PrintJob } from '@/services/documents/documents';
import { markup, sceneMarkup, type Content, type Markup } from './markup';
import {
  CHART_WIDTH,
  footer,
  heading,
  lowBox,
  printJob,
  section,
  smallPrint,
  type ReportContext,
} from './paper';

/** Leaves out a row with nothing in it. */
function facts(rows: [name: string, value: string | undefined][]): Markup {
  const filled = rows.map(
    ([name, value]) => value && markup`<tr><th>${name}</th><td>${value}</td></tr>`,
  );
  return markup`<table class="facts">${filled}</table>`;
}

function result(night: NightAnalysis, format: Format): Markup {
  return markup`<section>
    <div class="split big"><p>${story.badgeOf(night)}</p><p>${isAnalyzable(night) && format.change(night.riseMgdl)}</p></div>
    <p class="lead">${story.nightSentence(night, format)}</p>
    <p>${story.ruleSentence(night, format)} <b>${sentences(...story.cautions(night, format))}</b></p>
  </section>`;
}

function timeInRange(night: NightAnalysis, format: Format): Content {
  const { tirPct, belowPct, abovePct } = night;
  if (tirPct === null || belowPct === null || abovePct === null) return null;
  const ring = ringScene(rangeParts(night), 84);
  // In black and white, full green and full red are the same grey.
  const outlines = ring.outlines.map((each) =>
    each.fill === 'inRange' ? { ...each, opacity: 0.4 } : each,
  );
  return section(
    reportText.timeInRange,
    markup`<div class="ring">${sceneMarkup({ ...ring, outlines })}<div>
      <p class="big">${percent(tirPct)}</p>
      <p>${nightText.inRange(story.rangeOf(night.computedWith, format))}</p>
      <p>${nightText.below(percent(belowPct))}</p>
      <p>${nightText.above(percent(abovePct))}</p>
    </div></div>`,
  );
}

function details(night: NightAnalysis, format: Format): Markup {
  const landmark = (name: Landmark): [string, string] => {
    const [mgdl, time] = [night[`${name}Mgdl`], night[`${name}Time`]];
    const exists = mgdl !== null && time !== null;
    return [nightText[name], exists ? story.cursorText(night, { mgdl, time }, format) : NO_FIGURE];
  };
  return section(
    reportText.details,
    facts([
      landmark('nadir'),
      landmark('peak'),
      landmark('waking'),
      [nightText.rise, night.riseMgdl === null ? NO_FIGURE : format.change(night.riseMgdl)],
      [reportText.sleepWindow, `${story.windowLine(night, format)}; ${story.windowSource(night)}`],
      [reportText.coverage, reportText.coverageOf(night)],
      [reportText.monitor, reportText.monitors(night.trace.monitors)],
    ]),
  );
}

export function nightReport(night: NightAnalysis, context: ReportContext): PrintJob {
  const { format, journal, tags } = context;
  const entry = journal[night.nightDate];
  const curve = nightScene(night, { width: CHART_WIDTH, height: 245, fontSize: 10.5 }, format);
  const journalFacts = facts([
    [reportText.tags, tagLabels(entry, tags).join(', ')],
    [reportText.note, entry?.note],
  ]);
  return printJob(reportText.nightFile(night.nightDate), context, [
    heading(
      reportText.nightTitle,
      reportText.nightEnding(format.date(night.nightDate, 'full')),
      context,
    ),
    lowBox(story.lowLines(night, format)),
    result(night, format),
    markup`<section class="wide">${sceneMarkup(curve)}${smallPrint(reportText.curveKey)}</section>`,
    markup`<div class="split">${timeInRange(night, format)}<div class="grow">${details(night, format)}</div></div>`,
    entry && markup`<section>${journalFacts}</section>`,
    footer(context),
  ]);
}
