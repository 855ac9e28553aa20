import { isAnalyzable } from '@/core/night/night';
import * as story from '../catalogue/nightStory';
import { coverage, listed } from '../format';
import { aboutNight, type Answer, type CoachContext } from './context';

export function whatHappened({ night, format, tagsOf }: CoachContext): Answer {
  const tags = tagsOf(night.nightDate);
  return aboutNight(
    night,
    format,
    story.resultSentence(night, format),
    story.nightSentence(night, format),
    isAnalyzable(night) && story.rangeSentence(night, format),
    ...story.cautions(night, format),
    tags.length > 0 && `You tagged it ${listed(tags)}.`,
  );
}

export function whyThisLabel({ night, format }: CoachContext): Answer {
  const said = [story.resultSentence, story.nightSentence, story.ruleSentence];
  return aboutNight(night, format, ...said.map((say) => say(night, format)));
}

export function landmarkOfNight(
  landmark: 'lowest' | 'peak' | 'waking',
  { night, format }: CoachContext,
): Answer {
  const [mgdl, time] = [night[`${landmark}Mgdl`], night[`${landmark}Time`]];
  if (mgdl === null || time === null) {
    return { ...aboutNight(night, format, `There is no ${landmark} reading.`), thin: true };
  }
  return aboutNight(
    night,
    format,
    `The ${landmark} reading was ${story.readingAt(night, { mgdl, time }, format)}.`,
    !isAnalyzable(night) &&
      `Readings cover ${coverage(night.coveragePct)} of this night, so a low could have been missed.`,
    ...story.cautions(night, format),
  );
}

export function rangeOfNight({ night, format }: CoachContext): Answer {
  return aboutNight(night, format, story.rangeSentence(night, format));
}

export function sleepOfNight({ night, format }: CoachContext): Answer {
  return aboutNight(
    night,
    format,
    `Sleep was ${story.windowLine(night, format)}, ${story.windowSource(night)}.`,
  );
}
