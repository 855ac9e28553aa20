import type { CoachModel, ModelAbsence } from '@/services/coach/coachModel';

export interface CoachScript {
  /** Why there is no model. Null gives one. */
  absence: ModelAbsence | null;
  /** What the model says to any question. An error is thrown, and null never answers. */
  says: string | Error | null;
  delay: number;
}

export interface CoachModelStandIn extends CoachModel, CoachScript {
  asked: { summary: string; question: string }[];
}

export function coachModelStandIn(script: Partial<CoachScript> = {}): CoachModelStandIn {
  const standIn: CoachModelStandIn = {
    absence: 'deviceNotEligible',
    says: null,
    delay: 0,
    ...script,
    asked: [],
    isAvailable: async () =>
      standIn.absence ? { available: false, reason: standIn.absence } : { available: true },
    async answer(summary, question) {
      standIn.asked.push({ summary, question });
      const { says, delay } = standIn;
      if (delay > 0) await new Promise((resolve) => setTimeout(resolve, delay));
      if (says instanceof Error) throw says;
      return says ?? new Promise(() => undefined);
    },
  };
  return standIn;
}
