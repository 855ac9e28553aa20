import { createContext, use, useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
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

/** For state that redraws charts: they follow just after the control that changed it has answered. */
export function useUnhurried<Part>(select: (state: AppState) => Part): Part {
  return useDeferredValue(useAppState(useShallow(select)));
}

export function useFormat(): Format {
  return useUnhurried((state) => state.format);
}
