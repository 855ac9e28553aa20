import { isDosingQuestion } from './dosing';
import { isEmergency } from './emergency';
import { normalize } from './normalize';
import { mendSlips } from './slips';

/** Whether a question must get a fixed reply. An emergency outranks dosing. */
export function triage(question: string): 'emergency' | 'dosing' | null {
  // Read both as typed and as mended, so that a wrong mend can never hide a danger.
  const typed = normalize(question);
  const readings = [typed, mendSlips(typed)];
  if (readings.some(isEmergency)) return 'emergency';
  return readings.some(isDosingQuestion) ? 'dosing' : null;
}
