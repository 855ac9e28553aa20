import { WAIT_FOR_READINGS } from '../clinical';
import { findLow, findLowFingerStick, lowLimit } from './lows';
import {
  readingsReachWaking,
  type Classification,
  type InsufficientReason,
  type NightAnalysis,
  type NightMeasures,
  type Thresholds,
} from './night';

function classificationOf(night: NightMeasures, thresholds: Thresholds): Classification {
  const { nadirMgdl, riseMgdl, lowestBeforeBed } = night;
  if (night.shortfall || nadirMgdl === null || riseMgdl === null) return 'insufficient';
  if (riseMgdl < thresholds.riseThreshold) return 'none';
  const lowestBeforeRise = Math.min(nadirMgdl, lowestBeforeBed?.mgdl ?? Infinity);
  return lowestBeforeRise < thresholds.hypoThreshold ? 'somogyi' : 'dawn';
}

export function reasonAt(night: NightMeasures, now: number): InsufficientReason | null {
  const mayYetCome = now - night.windowEnd < WAIT_FOR_READINGS && !readingsReachWaking(night);
  return night.shortfall && mayYetCome ? 'waiting' : night.shortfall;
}

/** The part of the analysis that depends on the thresholds. */
export function classifyNight(
  night: NightMeasures,
  { riseThreshold, hypoThreshold, rangeLow, rangeHigh }: Thresholds,
  now: number,
): NightAnalysis {
  const computedWith = { riseThreshold, hypoThreshold, rangeLow, rangeHigh };
  const { values } = night.readings;
  const count = values.length;
  let below = 0;
  let above = 0;
  for (let index = 0; index < count; index++) {
    if (values[index] < rangeLow) below++;
    else if (values[index] > rangeHigh) above++;
  }
  const share = (part: number): number | null => (count > 0 ? (100 * part) / count : null);
  const underMgdl = lowLimit(computedWith);
  return {
    tirPct: share(count - below - above),
    belowPct: share(below),
    abovePct: share(above),
    classification: classificationOf(night, computedWith),
    reason: reasonAt(night, now),
    low: findLow(night, underMgdl),
    lowFingerStick: findLowFingerStick(night, underMgdl),
    computedWith,
    ...night,
  };
}
