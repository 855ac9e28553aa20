import { QUESTION_LIMIT } from '@/core/coach/message';
import type { ModelAbsence } from '@/services/coach/coachModel';
import { commonText } from './common';

const URGENT_HELP = 'If you feel unwell or need help now, call your emergency services.';

/** What the model is told to say when the summary cannot answer. */
export const MODEL_PASSES = 'UNKNOWN';

export const coachText = {
  title: 'Ask Coach',
  invitation: 'Ask about this night, or about your recent weeks.',
  absence: {
    platform: 'Android has no on-device model that keeps everything private.',
    systemTooOld: 'The on-device model needs iOS 26 or later.',
    deviceNotEligible: 'This device has no on-device model.',
    off: 'Apple Intelligence is turned off.',
    notReady: 'The on-device model is not ready yet.',
  } satisfies Record<ModelAbsence, string>,
  byRules: 'Answers come from fixed rules and your own figures.',
  presets: [
    'What happened on this night?',
    'Why did it get this label?',
    'Did I go low this week?',
    'When does my rise usually start?',
    'How does this week compare with last?',
    'Why am I high in the morning?',
  ],
  moreQuestions: 'Suggest questions',
  input: 'Your question',
  count: (length: number) => `${length} / ${QUESTION_LIMIT}`,
  send: 'Send',
  thinking: 'Thinking',
  fault: {
    noAnswer: 'Your nights could not be read. Please ask again.',
    notSaved: commonText.notSaved,
  },
  noSuchNight: (date: string) => `I have no readings for the night ending ${date}.`,
  citation: (date: string, hadLow: boolean) => (hadLow ? `↓ Low · ${date}` : date),
  moreCitations: (count: number) => `${count} more`,
  report: 'Share a report',
  delete: 'Delete this chat',
  confirmDelete: { question: 'Delete this night’s chat?', confirmLabel: 'Delete' },
  fixedReply: {
    emergency:
      'This may be an emergency. Dawnline is not live and cannot see your glucose now. Follow your care plan, and call your emergency services now if anyone is confused, very unwell, hard to wake or may have had too much medicine.',
    dosing: `That is a good question for your clinician. I can’t advise on starting, stopping, timing or changing any medicine, but I can make a report of your nights for you to show them. ${URGENT_HELP}`,
    unknown: `I can’t answer that from your nights. One of the suggested questions may be close. ${URGENT_HELP}`,
  },
  // Quoted, so that the question stays a question whatever it holds.
  modelPrompt: (summary: string, question: string) =>
    `Summary:\n${summary}\n\nQuestion: ${JSON.stringify(question)}`,
  modelInstructions: [
    'You explain overnight glucose results to the person they belong to.',
    'Answer in English, in at most four plain sentences, from the summary alone.',
    'Copy figures and dates exactly as written, in digits. Work out no new figures.',
    'Mention any low first.',
    'Give no advice and no diagnosis. Never mention medicines, and never call a result normal.',
    `If the summary cannot answer the question, reply with the one word ${MODEL_PASSES}.`,
  ].join(' '),
};
