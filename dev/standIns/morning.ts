import type { NightDate } from '@/core/calendar/dates';
import type { BackgroundWork } from '@/services/morning/backgroundWork';
import type { NightNotice, Notifier } from '@/services/morning/notifier';
import { createListeners } from './listeners';

interface Permission {
  /** `unasked` turns to `granted` on request; `blocked` stays. */
  permission: 'unasked' | 'granted' | 'blocked';
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<void>;
}

export interface NotifierStandIn extends Notifier, Permission {
  shown: NightNotice[];
  failing: boolean;
  tap(nightDate: NightDate): void;
}

export interface BackgroundStandIn extends BackgroundWork, Permission {
  registered: boolean;
  /** Runs the work as the system would, and says whether it reported success. */
  wake(): Promise<boolean>;
}

const UNASKED: Permission = {
  permission: 'unasked',
  async isAllowed() {
    return this.permission === 'granted';
  },
  async requestPermission() {
    if (this.permission === 'unasked') this.permission = 'granted';
  },
};

export function notifierStandIn(): NotifierStandIn {
  const taps = createListeners<NightDate>();
  return {
    ...UNASKED,
    shown: [],
    failing: false,
    async show(notice) {
      if (this.failing) throw new Error('The system refused the notification');
      this.shown.push(notice);
    },
    async dismissAll() {
      this.shown = [];
    },
    onOpen: taps.add,
    tap: taps.emit,
  };
}

export function backgroundStandIn(): BackgroundStandIn {
  return {
    ...UNASKED,
    registered: false,
    wake: () => Promise.reject(new Error('No background work is defined')),
    define(work) {
      this.wake = work;
    },
    async register() {
      this.registered = true;
    },
    async unregister() {
      this.registered = false;
    },
  };
}
