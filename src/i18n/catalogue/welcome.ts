import type { HealthStoreName } from '@/services/health/healthSource';
import { healthText } from './health';

export const welcomeText = {
  greeting: {
    title: 'Welcome to Dawnline',
    body: 'See each morning what your glucose did while you slept.',
  },
  promises: {
    pattern: {
      title: 'Last night, in a sentence',
      detail: 'A dawn rise, a rise after a low, or neither.',
    },
    context: {
      title: 'What goes with it',
      detail: 'Sleep, late dinners, your dose week and more.',
    },
    privacy: { title: 'On your device only', detail: 'No account, no analytics, no server.' },
  },
  beforeYouStart: 'Before you start',
  accept: 'I understand',
  connecting: (store: HealthStoreName) => ({
    title: 'Connect your readings',
    body: `Dawnline needs your glucose from ${healthText.name[store]}. The rest is up to you.`,
  }),
  reads: {
    glucose: { title: 'Blood glucose', detail: 'To draw each night and measure its rise.' },
    sleep: { title: 'Sleep', detail: 'To know when you went to bed and woke.' },
    workouts: { title: 'Workouts', detail: 'To suggest the evening exercise tag.' },
    carbs: { title: 'Carbohydrates', detail: 'To suggest the late dinner tag.' },
    alcohol: { title: 'Alcohol', detail: 'To suggest the alcohol tag.' },
  },
  readOnly: {
    title: 'Read only',
    body: 'Dawnline never writes or deletes health data. You choose what it may read in the next step.',
  },
  connect: 'Continue',
  goOnWithout: 'Go on without it',
};
