export type ModelAbsence = 'platform' | 'systemTooOld' | 'deviceNotEligible' | 'off' | 'notReady';

export type ModelAvailability = { available: true } | { available: false; reason: ModelAbsence };

export interface CoachModel {
  isAvailable(): Promise<ModelAvailability>;
  /** Its text is untrusted: the caller checks it before anyone sees it. */
  answer(summary: string, question: string): Promise<string>;
}
