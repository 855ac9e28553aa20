import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Format } from '@/i18n/format';
import type { TimePicker } from '@/services/timePicker/timePicker';
import type { App } from '@/state/app';
import type { AppState } from '@/state/store';

export const AppContext = createContext<{ app: App; TimePicker: TimePicker } | null>(null);

export function useApp(): App {
  return use(AppContext)!.app;
}

export function useAppState<Part>(select: (state: AppState) => Part): Part {
  return useStore(useApp().store, select);
}

export function useFormat(): Format {
  return useAppState((state) => state.format);
}
