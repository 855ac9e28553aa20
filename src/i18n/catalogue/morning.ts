import { hasAnyLow, type AnalyzableNight } from '@/core/night/night';
import type { NightNotice } from '@/services/morning/notifier';
import { percent, sentences, type Format } from '../format';
import { badgeOf, cautions, lowSentences } from './nightStory';

export const morningText = {
  title: 'Each morning',
  channel: 'Morning summary',
  toggle: {
    title: 'Morning notification',
    detail: 'Once a night, after your readings have arrived. It is not an alarm.',
  },
  discreet: { title: 'Leave out the figures', detail: 'For a lock screen that others can see.' },
  block: {
    notifications: 'Your device is blocking notifications from Dawnline, so none will come.',
    background:
      'Dawnline may not read health data while it is closed, so no notification will come.',
    failed: 'The morning task could not be set up on this device.',
  },
  allow: 'Ask for permission',
};

/** The low leads the body: a title is cut short on a small lock screen. */
export function morningNotice(
  night: AnalyzableNight,
  format: Format,
  discreet: boolean,
): NightNotice {
  const { nightDate, riseMgdl } = night;
  const title = hasAnyLow(night) ? 'You had a low last night' : 'Your night is ready';
  if (discreet) return { nightDate, title, body: 'Open Dawnline to see it.' };

  const shape = night.classification === 'somogyi' ? ' (low, then a rise)' : '';
  const course = riseMgdl > 0 ? 'glucose rose' : 'from nadir to waking,';
  const body = sentences(
    lowSentences(night, format),
    `${badgeOf(night)} last night${shape}: ${course} ${format.change(riseMgdl)}.`,
    `${percent(night.tirPct)} in range.`,
    ...cautions(night, format),
  );
  return { nightDate, title, body };
}
