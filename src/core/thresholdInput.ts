// A threshold is set in the user's unit and kept in whole mg/dL. Null is a value that cannot be set.
import { SETTING_BOUNDS_MGDL } from './clinical';
import type { Thresholds } from './night/night';
import { inUnit, type GlucoseUnit } from './units';

/**
 * Two whole mg/dL can show as the same mmol/L. This takes the one that puts both on the same side
 * of the threshold, so that a night's figure and its label always agree.
 */
function thresholdShownAs(
  setting: keyof Thresholds,
  shown: number,
  unit: GlucoseUnit,
): number | null {
  const { min, max } = SETTING_BOUNDS_MGDL[setting];
  const matches = Array.from({ length: max - min + 1 }, (_, above) => min + above).filter(
    (mgdl) => Math.abs(inUnit(mgdl, unit) - shown) < 0.001,
  );
  return matches.at(setting === 'rangeHigh' ? -1 : 0) ?? null;
}

export function typedThreshold(
  setting: keyof Thresholds,
  text: string,
  unit: GlucoseUnit,
): number | null {
  const figure = text.trim().replace(',', '.');
  return /^\d*\.?\d*$/.test(figure) ? thresholdShownAs(setting, Number(figure), unit) : null;
}

export function steppedThreshold(
  setting: keyof Thresholds,
  mgdl: number,
  direction: 1 | -1,
  unit: GlucoseUnit,
): number | null {
  const step = unit === 'mg/dL' ? 1 : 0.1;
  return thresholdShownAs(setting, inUnit(mgdl, unit) + direction * step, unit);
}
