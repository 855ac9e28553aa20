import type { Classification, NightAnalysis } from '@/core/night/night';
import type { Mark } from './charts/scene';
import type { IconName } from './icons';
import type { Ink } from './tokens';

/** Each class has its own icon, mark and dash, so that colour is never the only signal. */
export interface NightLook {
  icon: IconName;
  mark: Mark;
  dash?: string;
  ink: Ink;
  text: Ink;
  ground: Ink;
}

export const CLASS_LOOKS: Record<Classification, NightLook> = {
  dawn: { icon: 'dawn', mark: 'triangle', ink: 'dawn', text: 'dawnText', ground: 'dawnTint' },
  somogyi: {
    icon: 'somogyi',
    mark: 'diamond',
    dash: '7 5',
    ink: 'low',
    text: 'low',
    ground: 'lowTint',
  },
  none: {
    icon: 'level',
    mark: 'circle',
    dash: '0.1 4',
    ink: 'accent',
    text: 'accent',
    ground: 'tint',
  },
  insufficient: {
    icon: 'unknown',
    mark: 'cross',
    dash: '3 5',
    ink: 'muted',
    text: 'muted',
    ground: 'line',
  },
};

export function lookOf(night: NightAnalysis): NightLook {
  const look = CLASS_LOOKS[night.classification];
  return night.reason === 'waiting' ? { ...look, icon: 'waiting' } : look;
}
