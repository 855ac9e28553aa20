import { periodEnd } from '@/core/trends/period';
import type { TrendsInput } from '@/core/trends/trends';
import type { AppState } from './store';

export function trendsInput({ nights, journal, tags, settings, today }: AppState): TrendsInput {
  return {
    nights,
    journal,
    tags,
    injectionDay: settings.injectionDay,
    end: periodEnd(nights, today),
  };
}
