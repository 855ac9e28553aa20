import { isNightDate, shiftDate, weekdayOf, type NightDate } from '../calendar/dates';
import { MONTH_STEMS } from '../calendar/month';

/** The time that a question names. With neither part, each subject has its own default. */
export interface Scope {
  night?: NightDate;
  weeks?: number;
}

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const MONTH = `(${MONTH_STEMS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`;
const DAY_OF_MONTH = '([0-3]?\\d)(?: (?:st|nd|rd|th))?';
const CALENDAR_DATE = new RegExp(
  `\\b(?:${MONTH} ${DAY_OF_MONTH}|${DAY_OF_MONTH} (?:of )?${MONTH})\\b`,
);

const PERIODS: [RegExp, weeks: number][] = [
  [/\b(?:(?:12|twelve) weeks|months|90 days|quarter|ever|year)\b/, 12],
  [/\b(?:(?:3|three|4|four) weeks|month|(?:28|30) (?:days|nights))\b/, 4],
  // "Last week" can mean the past seven days or the seven before them, so it gets both.
  [/\b(?:(?:2|two) weeks|fortnight|14 (?:days|nights)|(?:last|previous) week)\b/, 2],
  [/\b(?:(?:this|past|the|my|a|one) week|(?:7|seven|few) (?:days|nights))\b/, 1],
];

function nightNamed(
  question: string,
  openNight: NightDate,
  lastNight: NightDate,
): NightDate | undefined {
  const date = CALENDAR_DATE.exec(question);
  if (date) {
    const monthDay = [MONTH_STEMS.indexOf(date[1] ?? date[4]) + 1, date[2] ?? date[3]]
      .map((part) => String(part).padStart(2, '0'))
      .join('-');
    const year = Number(lastNight.slice(0, 4)) - (monthDay > lastNight.slice(5) ? 1 : 0);
    return `${year}-${monthDay}`;
  }
  const weekday = WEEKDAYS.findIndex((name) => new RegExp(`\\b${name}\\b`).test(question));
  if (weekday >= 0) {
    // Monday night ends on Tuesday.
    const wakeDay = weekday + (question.includes(`${WEEKDAYS[weekday]} night`) ? 1 : 0);
    return shiftDate(lastNight, -((weekdayOf(lastNight) - wakeDay + 7) % 7));
  }
  if (/\b(?:last nights?|this morning|today|yesterday)\b/.test(question)) return lastNight;
  return /\b(?:this|that) night\b/.test(question) ? openNight : undefined;
}

export function scopeOf(question: string, openNight: NightDate, lastNight: NightDate): Scope {
  const night = nightNamed(question, openNight, lastNight);
  return {
    night: night && isNightDate(night) ? night : undefined,
    weeks: PERIODS.find(([words]) => words.test(question))?.[1],
  };
}
