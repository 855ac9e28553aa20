export type HapticCue = 'pageTurn' | 'dawn';

export interface Haptics {
  play(cue: HapticCue): void;
}
