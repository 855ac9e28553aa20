import type { Locale } from '@/services/device/device';
import type { Entitlements, PurchaseOutcome } from '@/services/entitlements/entitlements';
import type { Glance, WidgetSnapshot } from '@/services/glance/glance';
import type { HapticCue, Haptics } from '@/services/haptics/haptics';
import type { Services } from '@/services/services';
import type { KeyValueStore } from '@/services/storage/keyValueStore';
import { cloudStandIn, type Cloud } from './cloud';
import { coachModelStandIn, type CoachModelStandIn, type CoachScript } from './coachModel';
import { deviceStandIn, type DeviceStandIn } from './device';
import { documentsStandIn, type DocumentsStandIn } from './documents';
import { healthStandIn, type HealthScript, type HealthStandIn } from './health';
import {
  backgroundStandIn,
  notifierStandIn,
  type BackgroundStandIn,
  type NotifierStandIn,
} from './morning';
import { memoryStorage } from './storage';

export interface StandIns extends Services {
  background: BackgroundStandIn;
  coachModel: CoachModelStandIn;
  device: DeviceStandIn;
  documents: DocumentsStandIn;
  entitlements: Entitlements & { outcome: PurchaseOutcome };
  glance: Glance & { published: WidgetSnapshot[] };
  haptics: Haptics & { played: HapticCue[] };
  health: HealthStandIn;
  notifier: NotifierStandIn;
}

export interface StandInScript {
  /** Stops the clock at this instant. */
  now?: number;
  locale?: Partial<Locale>;
  health?: Partial<HealthScript>;
  coach?: Partial<CoachScript>;
  storage?: KeyValueStore;
  cloud?: Cloud;
}

/** A whole phone that runs anywhere, with a handle on every part. */
export function createStandIns(script: StandInScript = {}): StandIns {
  const device = deviceStandIn(script.now ?? null, script.locale);
  const health = healthStandIn(script.health ?? {}, device.now, () =>
    device.openUrl('settings:health'),
  );
  const cloud = script.cloud ?? cloudStandIn();
  return {
    device,
    health,
    background: backgroundStandIn(),
    coachModel: coachModelStandIn(script.coach),
    documents: documentsStandIn(),
    notifier: notifierStandIn(),
    settingsSync: cloud.join(health.store === 'appleHealth' ? 'live' : 'backup'),
    storage: script.storage ?? memoryStorage(),
    entitlements: {
      outcome: 'success',
      isUnlocked: async () => true,
      async purchase() {
        return this.outcome;
      },
    },
    glance: {
      published: [],
      async publish(snapshot) {
        this.published.push(snapshot);
      },
    },
    haptics: {
      played: [],
      play(cue) {
        this.played.push(cue);
      },
    },
  };
}
