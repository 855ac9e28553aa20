import { MGDL_PER_MMOL } from './clinical';

export const GLUCOSE_UNITS = ['mg/dL', 'mmol/L'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

const MMOL_REGIONS =
  'AU BA BG BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RS RU SE SG SI SK UA VN ZA';

export function unitOfRegion(region: string | null): GlucoseUnit {
  return region && MMOL_REGIONS.split(' ').includes(region) ? 'mmol/L' : 'mg/dL';
}

/** The figure as shown: whole mg/dL or tenths of mmol/L, the same size on both sides of zero. */
export function inUnit(mgdl: number, unit: GlucoseUnit): number {
  const size = Math.abs(mgdl);
  const shown = unit === 'mg/dL' ? Math.round(size) : Math.round((size / MGDL_PER_MMOL) * 10) / 10;
  return mgdl < 0 && shown > 0 ? -shown : shown;
}

export function toMgdl(value: number, unit: GlucoseUnit): number {
  return unit === 'mg/dL' ? value : value * MGDL_PER_MMOL;
}
