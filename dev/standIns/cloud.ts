import type { SettingsSync } from '@/services/sync/settingsSync';
import { createListeners } from './listeners';

/** An in-memory key-value store that any number of devices can join. */
export interface Cloud {
  entries: Record<string, string>;
  /** Real milliseconds that each call takes. */
  delay: number;
  failing: boolean;
  join(kind: SettingsSync['kind']): SettingsSync;
}

export function cloudStandIn(): Cloud {
  const writes = createListeners<SettingsSync>();
  async function reach(): Promise<void> {
    if (cloud.delay > 0) await new Promise((resolve) => setTimeout(resolve, cloud.delay));
    if (cloud.failing) throw new Error('The key-value store is out of reach');
  }

  const cloud: Cloud = {
    entries: {},
    delay: 0,
    failing: false,
    join(kind) {
      const device: SettingsSync = {
        kind,
        read: () => reach().then(() => ({ ...cloud.entries })),
        async write(entries) {
          await reach();
          cloud.entries = { ...cloud.entries, ...entries };
          writes.emit(device);
        },
        async clear() {
          await reach();
          cloud.entries = {};
        },
        onChange: (listener) => writes.add((writer) => writer !== device && listener()),
      };
      return device;
    },
  };
  return cloud;
}
