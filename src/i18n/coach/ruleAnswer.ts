import type { Subject, Topic } from '@/core/coach/topic';
import { resultSentence } from '../catalogue/nightStory';
import { aboutNight, type Answer, type CoachContext } from './context';
import { define } from './definitions';
import { doseWeekLink, sleepLink, tagLink, tagRanking, whyMornings } from './linkAnswers';
import { lowsOfPeriod } from './lowAnswers';
import {
  landmarkOfNight,
  rangeOfNight,
  sleepOfNight,
  whatHappened,
  whyThisLabel,
} from './nightAnswers';
import {
  againstPeriodBefore,
  average,
  extremeReading,
  extremeRise,
  howOften,
  rangeOfPeriod,
  riseStart,
} from './periodAnswers';

type Answerer = (context: CoachContext) => Answer;

function joined(first: Answer, second: Answer): Answer {
  return {
    text: `${first.text}\n\n${second.text}`,
    nights: [...first.nights, ...second.nights],
    thin: second.thin,
  };
}

/** Of the period, unless the question names one night. */
function either(ofNight: Answerer, ofPeriod: Answerer): Answerer {
  return (context) => (context.named === 'night' ? ofNight(context) : ofPeriod(context));
}

/** Of both, unless the question says which. */
function both(ofNight: Answerer, ofPeriod: Answerer): Answerer {
  return (context) =>
    context.named
      ? either(ofNight, ofPeriod)(context)
      : joined(ofNight(context), ofPeriod(context));
}

const lowestOfNight: Answerer = (context) => landmarkOfNight('lowest', context);

const ANSWERERS: Record<Subject, Answerer> = {
  night: whatHappened,
  why: whyThisLabel,
  lows: either(lowestOfNight, lowsOfPeriod),
  lowest: either(lowestOfNight, (context) => extremeReading('lowest', context)),
  highest: either(
    (context) => landmarkOfNight('peak', context),
    (context) => extremeReading('peak', context),
  ),
  biggestRise: (context) => extremeRise(1, context),
  smallestRise: (context) => extremeRise(-1, context),
  frequency: howOften,
  riseStart: either(whatHappened, riseStart),
  averageRise: either(whatHappened, (context) =>
    joined(lowsOfPeriod(context), average('rise', context)),
  ),
  waking: either(
    (context) => landmarkOfNight('waking', context),
    (context) => average('waking', context),
  ),
  range: both(rangeOfNight, rangeOfPeriod),
  sleep: both(sleepOfNight, sleepLink),
  weeks: either(
    (context) => joined(whatHappened(context), average('rise', context)),
    againstPeriodBefore,
  ),
  mornings: either(whatHappened, whyMornings),
  doseWeek: doseWeekLink,
  tags: tagRanking,
};

export function ruleAnswer(topic: Topic, context: CoachContext): Answer {
  if (topic.subject === 'tag') return tagLink(topic.tag, context);
  if (topic.subject !== 'terms') return ANSWERERS[topic.subject](context);
  const { night, format } = context;
  const text = topic.terms.map((term) => define(term, context)).join('\n\n');
  return joined({ text, nights: [] }, aboutNight(night, format, resultSentence(night, format)));
}
