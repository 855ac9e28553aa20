import type { HealthStoreName } from '@/services/health/healthSource';
import { healthText } from './health';

export const todayText = {
  previous: 'Previous night',
  next: 'Next night',
  checkAgain: 'Check for new readings',
  empty: {
    title: 'No glucose readings yet.',
    body: 'Make sure your monitor app writes to the health store.',
  },
  firstNightAhead: {
    title: 'Your readings are coming in',
    body: 'Your first night will be here after you wake up.',
  },
  hiddenDenial: {
    title: 'Check the permission',
    caption: 'If you said no to reading glucose, Apple Health looks empty to Dawnline.',
  },
  monitorHelp: 'Help for your monitor',
  monitors: (store: HealthStoreName) => [
    {
      title: 'Dexcom and Stelo',
      detail: `Turn on ${healthText.name[store]} in the monitor’s app, under its connections. Readings arrive about 3 hours late.`,
    },
    {
      title: 'FreeStyle Libre',
      detail: `The Libre app does not write to ${healthText.name[store]}. Use a bridge app that does, or import a file from LibreView.`,
    },
    {
      title: 'Lingo and others',
      detail: `Look for ${healthText.name[store]} in the app’s settings. Lingo can also export a file to import here.`,
    },
  ],
  showingStored: (problem: string) => `${problem}. These are the nights that were stored before.`,
  nothingNew: (store: HealthStoreName) =>
    `No readings for last night. Check that your monitor app writes to ${healthText.name[store]}, and that Dawnline may read it.`,
  sleepFailed: 'Your sleep could not be read, so the newest nights may be using your usual hours.',
  sleepDenied: 'Dawnline is not allowed to read your sleep, so it uses your usual hours.',
};
