import type { CoachModel } from './coach/coachModel';
import type { Device } from './device/device';
import type { Documents } from './documents/documents';
import type { Entitlements } from './entitlements/entitlements';
import type { Glance } from './glance/glance';
import type { Haptics } from './haptics/haptics';
import type { HealthSource } from './health/healthSource';
import type { BackgroundWork } from './morning/backgroundWork';
import type { Notifier } from './morning/notifier';
import type { KeyValueStore } from './storage/keyValueStore';
import type { SettingsSync } from './sync/settingsSync';

/** Every port. An entry file hands in the adapters. */
export interface Services {
  background: BackgroundWork;
  coachModel: CoachModel;
  device: Device;
  documents: Documents;
  entitlements: Entitlements;
  glance: Glance;
  haptics: Haptics;
  health: HealthSource;
  notifier: Notifier;
  settingsSync: SettingsSync;
  storage: KeyValueStore;
}

/** Makes the adapters that differ between iOS and Android. */
export type PlatformServices = (
  storage: KeyValueStore,
) => Pick<Services, 'health' | 'background' | 'glance'>;
