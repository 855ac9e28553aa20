import { requireNativeModule } from 'expo';
import type { Glance } from '../glance';

const native = requireNativeModule<{ publish(snapshot: string): Promise<void> }>('Glance');

/** Feeds the watch on iOS, and the widgets on Android. */
export const nativeGlance: Glance = {
  publish: (snapshot) => native.publish(JSON.stringify(snapshot)),
};
