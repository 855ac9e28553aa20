import { nativeGlance } from '../../glance/adapters/nativeGlance';
import { healthConnect } from '../../health/adapters/healthConnect';
import { androidBackground } from '../../morning/adapters/androidBackground';
import type { PlatformServices } from '../../services';

export const platformServices: PlatformServices = (storage) => ({
  health: healthConnect(storage),
  background: androidBackground,
  glance: nativeGlance,
});
