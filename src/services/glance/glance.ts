import type { SFSymbol } from 'expo-symbols';
import type { NightDate } from '@/core/calendar/dates';
import type { Classification } from '@/core/night/night';

/** Ready to draw. An empty string is a line to leave out: widget storage takes no null. */
export interface GlanceCard {
  title: string;
  /** Drawn before every other figure. */
  low: string;
  headline: string;
  value: string;
  unit: string;
  detail: string;
  tone: 'dawn' | 'low' | 'plain';
  symbol: SFSymbol;
  /** How full the gauge is, from 0 to 1. */
  fraction: number;
  spoken: string;
  url: string;
}

export interface GlanceEntry {
  /** Shown from this instant until the next entry's. */
  from: number;
  night: GlanceCard;
  score: GlanceCard;
}

export interface WidgetSnapshot {
  nightDate: NightDate | null;
  classification: Classification | null;
  riseMgdl: number | null;
  dawnScorePct: number | null;
  analyzableNights7: number;
  /** Runs ahead, so that a result ages even if the app never runs again. */
  timeline: GlanceEntry[];
}

/** The widgets and the watch. */
export interface Glance {
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
