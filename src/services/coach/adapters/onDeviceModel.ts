import { requireOptionalNativeModule } from 'expo';
import { coachText } from '@/i18n/catalogue/coach';
import type { CoachModel, ModelAbsence } from '../coachModel';

interface OnDeviceModel {
  availability(): Promise<'available' | ModelAbsence>;
  respond(instructions: string, prompt: string): Promise<string>;
}

/** iOS only: Google's SDK for its model sends usage metrics. */
const native = requireOptionalNativeModule<OnDeviceModel>('OnDeviceModel');

export const onDeviceModel: CoachModel = {
  async isAvailable() {
    const status = (await native?.availability().catch(() => 'notReady' as const)) ?? 'platform';
    return status === 'available' ? { available: true } : { available: false, reason: status };
  },

  async answer(summary, question) {
    if (!native) throw new Error('This platform has no model');
    return native.respond(coachText.modelInstructions, coachText.modelPrompt(summary, question));
  },
};
