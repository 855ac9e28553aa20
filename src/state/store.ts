import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { phoneDate, type NightDate } from '@/core/calendar/dates';
import { allTags, type CustomTag, type Journal, type Tag } from '@/core/journal/journal';
import { createAnalyzer } from '@/core/night/analyzer';
import type { NightAnalysis } from '@/core/night/night';
import type { NightRecord } from '@/core/night/record';
import type { Correction } from '@/core/night/sleepWindow';
import { resolveSettings, type Choices, type Settings } from '@/core/settings';
import { builtInTagNames } from '@/i18n/catalogue/journal';
import { createFormat, type Format } from '@/i18n/format';
import type { Device } from '@/services/device/device';
import type { HealthProblem } from '@/services/health/healthSource';

export type ReadStatus = 'ok' | 'timeout' | HealthProblem;

export interface ReadOutcome {
  glucose: ReadStatus;
  sleep: ReadStatus;
}

/** What stands between the switch and a notification. */
export type MorningBlock = 'notifications' | 'background' | 'failed';

/** What actions set. */
export interface Facts {
  phase: 'opening' | 'open' | 'failed';
  welcomed: boolean;
  choices: Choices;
  /** Every stored night, oldest first. */
  storedDates: readonly NightDate[];
  /** The stored nights that have been read so far, oldest first. */
  records: readonly NightRecord[];
  corrections: Readonly<Partial<Record<NightDate, Correction>>>;
  journal: Journal;
  customTags: readonly CustomTag[];
  refreshing: boolean;
  lastRead: ReadOutcome | null;
  storageFailed: boolean;
  foundUnreadable: boolean;
  syncReachable: boolean;
  morningBlock: MorningBlock | null;
}

/** What follows from the facts and the clock. It is never stored, so it cannot go stale. */
interface Derived {
  today: NightDate;
  settings: Settings;
  format: Format;
  tags: readonly Tag[];
  /** Oldest first. */
  nights: readonly NightAnalysis[];
}

export type AppState = Facts & Derived;

export interface Store extends Pick<
  StoreApi<AppState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** With no change, catches up with the clock and the locale. */
  update(change?: Partial<Facts>): void;
}

const BLANK: Facts = {
  phase: 'opening',
  welcomed: false,
  choices: {},
  storedDates: [],
  records: [],
  corrections: {},
  journal: {},
  customTags: [],
  refreshing: false,
  lastRead: null,
  storageFailed: false,
  foundUnreadable: false,
  syncReachable: true,
  morningBlock: null,
};

export function createAppStore(device: Device): Store {
  const analyze = createAnalyzer();

  /** Keeps each unchanged part's identity, so that screens draw only what changed. */
  function derive(facts: Facts, last?: AppState): AppState {
    const now = device.now();
    const locale = device.locale();
    const sameLocale = last && shallow(last.format.locale, locale);
    const settings =
      sameLocale && last.choices === facts.choices
        ? last.settings
        : resolveSettings(facts.choices, locale.region);
    const format =
      sameLocale && last.format.unit === settings.unit
        ? last.format
        : createFormat(locale, settings.unit);
    const { records, corrections, customTags } = facts;
    const tags = last?.customTags === customTags ? last.tags : allTags(builtInTagNames, customTags);
    const fresh = analyze({ records, corrections, settings, now });
    const sameNights =
      last?.nights.length === fresh.length && fresh.every((night, at) => night === last.nights[at]);
    const nights = sameNights ? last.nights : fresh;
    return { ...facts, today: phoneDate(now), settings, format, tags, nights };
  }

  const { getState, getInitialState, setState, subscribe } = createStore(() => derive(BLANK));
  return {
    getState,
    getInitialState,
    subscribe,
    update: (change) => setState((last) => derive({ ...last, ...change }, last)),
  };
}
