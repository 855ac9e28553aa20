import type { NightAnalysis } from '@/core/night/night';

function iso(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

export function nightLine(night: NightAnalysis): string {
  const { riseThreshold, hypoThreshold } = night.computedWith;
  return JSON.stringify({
    nightDate: night.nightDate,
    windowStart: iso(night.windowStart),
    windowEnd: iso(night.windowEnd),
    readingCount: night.readingCount,
    coveragePct: night.coveragePct,
    nadirMgdl: night.nadirMgdl,
    nadirTime: iso(night.nadirTime),
    peakMgdl: night.peakMgdl,
    peakTime: iso(night.peakTime),
    wakingMgdl: night.wakingMgdl,
    riseMgdl: night.riseMgdl,
    tirPct: night.tirPct,
    belowPct: night.belowPct,
    abovePct: night.abovePct,
    classification: night.classification,
    computedWith: { riseThreshold, hypoThreshold },
    sleepSource: night.sleepSource,
    sleepHours: night.sleepHours,
    lowestMgdl: night.lowestMgdl,
    reason: night.reason,
  });
}
