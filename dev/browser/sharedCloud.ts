import type { SettingsSync } from '@/services/sync/settingsSync';

/** A key-value store that the browser's tabs share, so that two tabs can be two devices. */
export function cloudAcrossTabs(scenario: string, kind: SettingsSync['kind']): SettingsSync {
  const key = `${scenario}:cloud`;
  const entries = (): Record<string, string> => JSON.parse(localStorage.getItem(key) ?? '{}');
  return {
    kind,
    read: async () => entries(),
    write: async (written) =>
      localStorage.setItem(key, JSON.stringify({ ...entries(), ...written })),
    clear: async () => localStorage.removeItem(key),
    onChange(listener) {
      const hear = (event: StorageEvent): unknown => event.key === key && listener();
      addEventListener('storage', hear);
      return () => removeEventListener('storage', hear);
    },
  };
}
