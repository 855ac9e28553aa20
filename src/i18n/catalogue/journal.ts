import { NOTE_LIMIT, TAG_LIMIT, type BuiltInTag } from '@/core/journal/journal';
import type { EveningLog } from '@/core/journal/suggestions';
import type { HealthProblem, HealthStoreName } from '@/services/health/healthSource';
import { counted, duration } from '../format';
import { commonText } from './common';
import { healthText } from './health';

export const builtInTagNames: Record<BuiltInTag, string> = {
  lateDinner: 'Late dinner',
  alcohol: 'Alcohol',
  illness: 'Illness',
  eveningExercise: 'Evening exercise',
  missedDose: 'Missed dose',
  stress: 'Stress',
  bedtimeSnack: 'Bedtime snack',
  treatedLow: 'Treated a low',
  injectionDay: 'Injection day',
  doseChange: 'Dose change',
};

const LOGS: Record<keyof EveningLog, [what: string, tag: BuiltInTag]> = {
  workouts: ['workouts', 'eveningExercise'],
  carbs: ['carbohydrates', 'lateDinner'],
  alcohol: ['drinks', 'alcohol'],
};

export const journalText = {
  title: 'Journal',
  suggested: 'Suggested from your evening',
  reason: {
    eveningExercise: (time: string, minutes: number) => `Workout ${time}, ${duration(minutes)}`,
    lateDinner: (time: string, grams: number) => `${grams} g of carbohydrate from ${time}`,
    alcohol: (time: string, drinks: number) =>
      `${counted(Number(drinks.toPrecision(2)), 'drink')} from ${time}`,
  },
  hidden(type: keyof EveningLog, problem: HealthProblem, store: HealthStoreName): string {
    const [what, tag] = LOGS[type];
    const hidden = `${builtInTagNames[tag]} is not suggested:`;
    if (problem === 'unavailable') return `Suggestions need ${healthText.name[store]}.`;
    if (problem === 'unsupported')
      return `${hidden} ${healthText.name[store]} does not record ${what}.`;
    return `${hidden} Dawnline ${problem === 'denied' ? 'is not allowed to' : 'could not'} read your ${what}.`;
  },
  tags: 'The day and night',
  note: 'Note',
  notePrompt: 'Anything else worth remembering',
  noteCount: (length: number) => `${length} / ${NOTE_LIMIT}`,
  delete: 'Delete entry',
  confirmDelete: { question: 'Delete this night’s tags and note?', confirmLabel: 'Delete' },
  confirmDiscard: {
    question: 'Your changes have not been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
  },
};

export const tagsText = {
  defaults: 'Journal tags',
  defaultsNote: 'The journal opens with the tags that you tick here, and with all of your own.',
  title: 'Your own tags',
  manage: 'Add, rename or remove',
  none: 'Add a tag for anything that you want to follow, such as travel or a hot night.',
  more: 'More tags',
  edit: 'Edit my tags',
  newTag: 'New tag',
  add: 'Add tag',
  name: 'Tag name',
  rename: (label: string) => `Rename ${label}`,
  remove: (label: string) => `Remove ${label}`,
  confirmRemove: (label: string) => ({
    question: `Remove “${label}” from your tags, and from every night that has it?`,
    confirmLabel: 'Remove tag',
  }),
  fault: {
    empty: 'Give the tag a name.',
    tooLong: `A tag can have at most ${TAG_LIMIT} characters.`,
    taken: 'Another tag has that name.',
    notSaved: commonText.notSaved,
  },
};
