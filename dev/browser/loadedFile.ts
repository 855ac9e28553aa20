import { offsetsOfZone } from '@/core/calendar/zone';
import { clockOf, contentsOf, lastReadingOf, type HealthFile } from '../scenarios/healthFile';
import type { Scenario } from '../scenarios/scenarios';
import { forgetScenario } from './options';

const REMEMBERED = 'dev-health-file';

export function loadHealthFile(text: string): void {
  sessionStorage.setItem(REMEMBERED, text);
  forgetScenario('file');
  location.assign('/?scenario=file&welcome=skip');
}

export function loadedScenario(): Scenario {
  const text = sessionStorage.getItem(REMEMBERED);
  if (!text) return {};
  const file: HealthFile = JSON.parse(text);
  const contents = contentsOf(file);
  // A page cannot change its zone, so each sleep carries the offset that it was slept in.
  const offsetAt = offsetsOfZone(file.timeZone ?? 'UTC');
  const sleep = contents.sleep.map((sample) => ({ ...sample, utcOffset: offsetAt(sample.start) }));
  const now = file.now === undefined ? lastReadingOf(file) : clockOf(file);
  return { now, health: { contents: { ...contents, sleep } } };
}
