import { appleGlance } from '../../glance/adapters/appleGlance';
import { appleHealth } from '../../health/adapters/appleHealth';
import { appleBackground } from '../../morning/adapters/appleBackground';
import type { PlatformServices } from '../../services';

export const platformServices: PlatformServices = () => ({
  health: appleHealth,
  background: appleBackground(),
  glance: appleGlance(),
});
