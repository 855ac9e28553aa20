import {
  clearBackgroundTypes,
  configureBackgroundTypes,
  disableAllBackgroundDelivery,
  isHealthDataAvailable,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import { HEALTHKIT_TYPES } from '../../health/adapters/appleHealth';
import type { BackgroundWork } from '../backgroundWork';
import { periodicTask } from './periodicTask';

const OBSERVED = [HEALTHKIT_TYPES.glucose, HEALTHKIT_TYPES.sleep];

/** iOS runs the periodic task when the phone is idle, and so locked. The observers do the real work. */
export function appleBackground(): BackgroundWork {
  let work: (() => Promise<boolean>) | undefined;
  let observers: { remove(): void }[] = [];
  return {
    define(task) {
      work = task;
      periodicTask.define(task);
    },
    isAllowed: async () => isHealthDataAvailable(),
    // Background delivery comes with read access.
    requestPermission: async () => undefined,

    async register() {
      if (observers.length === 0) {
        // Configuring discards the callbacks, so it comes first, and only once.
        await configureBackgroundTypes(OBSERVED, UpdateFrequency.immediate);
        observers = OBSERVED.map((type) => subscribeToChanges(type, () => void work?.()));
      }
      await periodicTask.register();
    },

    async unregister() {
      for (const observer of observers.splice(0)) observer.remove();
      await periodicTask.unregister();
      if (!isHealthDataAvailable()) return;
      await clearBackgroundTypes();
      await disableAllBackgroundDelivery();
    },
  };
}
