import { TIMED_OUT, within } from '@/core/async';
import { daysEnding, isWithin } from '@/core/calendar/dates';
import { SECOND } from '@/core/calendar/durations';
import type { CoachReply, ReplyKind } from '@/core/coach/message';
import { isSafeAnswer } from '@/core/coach/modelGuard';
import { normalize } from '@/core/coach/normalize';
import { scopeOf, type Scope } from '@/core/coach/scope';
import { mendSlips } from '@/core/coach/slips';
import { topicOf, type Topic } from '@/core/coach/topic';
import { triage } from '@/core/coach/triage';
import { tagLabels } from '@/core/journal/journal';
import { hasAnyLow, isAnalyzable, type NightAnalysis } from '@/core/night/night';
import { periodEnd } from '@/core/trends/period';
import { DEFAULT_WEEKS, trendsOf } from '@/core/trends/trends';
import { coachText, MODEL_PASSES } from '@/i18n/catalogue/coach';
import { legalText } from '@/i18n/catalogue/legal';
import { briefingOf } from '@/i18n/coach/briefing';
import { aboutNight, thin, type Answer, type CoachContext } from '@/i18n/coach/context';
import { ruleAnswer } from '@/i18n/coach/ruleAnswer';
import { sentences } from '@/i18n/format';
import type { App } from './app';
import { loadRange } from './loading';
import { loadTrendsInput } from './trendsInput';

export const MODEL_TIME_LIMIT = 15 * SECOND;

/** A wrong word about a low or a label is the worst fault, so the model is never asked these. */
const RULES_ONLY: Topic['subject'][] = ['lows', 'lowest', 'why'];

function reply(kind: ReplyKind, answer: Answer): CoachReply {
  return {
    kind,
    text: `${answer.text}\n\n${legalText.clinicianLine}`,
    nights: [...new Set(answer.nights.map((night) => night.nightDate))].sort().reverse(),
    offersPresets: kind === 'unknown' || answer.thin === true,
  };
}

function fixedReply(kind: Exclude<ReplyKind, 'answer'>): CoachReply {
  return reply(kind, { text: coachText.fixedReply[kind], nights: [] });
}

/** Null when the question names a night that is not stored. */
async function contextFor(
  app: App,
  open: NightAnalysis,
  scope: Scope,
  topic: Topic | null,
): Promise<CoachContext | null> {
  const { nights, today, format } = app.store.getState();
  const weeks =
    topic?.subject === 'weeks' && (scope.weeks ?? 1) <= 2 ? 1 : (scope.weeks ?? DEFAULT_WEEKS);
  // The period is the one on Trends, unless the chat belongs to a night from before it.
  const trendsEnd = periodEnd(nights, today);
  const end = isWithin(open.nightDate, daysEnding(trendsEnd, DEFAULT_WEEKS * 7))
    ? trendsEnd
    : open.nightDate;

  if (scope.night) await loadRange(app, { from: scope.night, to: scope.night });
  const input = await loadTrendsInput(app, end, weeks);
  const night = scope.night ? input.nights.find((each) => each.nightDate === scope.night) : open;
  if (!night) return null;
  return {
    night,
    named: scope.night ? 'night' : scope.weeks ? 'period' : null,
    trends: trendsOf(input, weeks),
    journal: input.journal,
    tagsOf: (date) => tagLabels(input.journal[date], input.tags),
    format,
  };
}

async function modelAnswer(
  app: App,
  context: CoachContext,
  question: string,
  byRules: Answer | null,
): Promise<Answer | null> {
  const { coachModel } = app.services;
  if (!(await coachModel.isAvailable()).available) return null;
  const briefing = briefingOf(context);
  const said = (await coachModel.answer(briefing.text, question))
    .replace(legalText.clinicianLine, '')
    .trim();
  if (said.includes(MODEL_PASSES) || !isSafeAnswer(said, briefing)) return null;

  const { night, trends, format } = context;
  const named = trends.period.nights.filter(
    (each) =>
      each !== night && new RegExp(`\\b${format.date(each.nightDate, 'short')}(?!\\d)`).test(said),
  );
  const lows = [night, ...named].filter(hasAnyLow).map((each) => aboutNight(each, format).text);
  return { text: sentences(...lows, said), nights: [night, ...named, ...(byRules?.nights ?? [])] };
}

/** The reply to a question asked on a night's page. */
export async function coachReply(
  app: App,
  open: NightAnalysis,
  question: string,
): Promise<CoachReply> {
  const fixedKind = triage(question);
  if (fixedKind) return fixedReply(fixedKind);

  const words = mendSlips(normalize(question));
  const { nights, today, tags, format } = app.store.getState();
  const hasLastNight = nights.some(
    (night) => night.nightDate === today && (isAnalyzable(night) || hasAnyLow(night)),
  );
  const scope = scopeOf(words, open.nightDate, hasLastNight ? today : open.nightDate);
  const topic = topicOf(words, tags);
  const context = await contextFor(app, open, scope, topic);
  if (!context) {
    return topic
      ? reply('answer', thin(coachText.noSuchNight(format.date(scope.night!, 'long'))))
      : fixedReply('unknown');
  }

  const byRules = topic && ruleAnswer(topic, context);
  if (topic && byRules && RULES_ONLY.includes(topic.subject)) return reply('answer', byRules);
  const asking = modelAnswer(app, context, question, byRules).catch(() => null);
  const byModel = await within(MODEL_TIME_LIMIT, asking);
  const answer = (byModel === TIMED_OUT ? null : byModel) ?? byRules;
  return answer ? reply('answer', answer) : fixedReply('unknown');
}

/** Loads the nights and runs the rules once, so that the first real answer waits for neither. */
export async function prepareCoach(app: App, open: NightAnalysis): Promise<void> {
  await coachReply(app, open, 'any lows?').catch(() => undefined);
}
