import { readFile, stat } from 'node:fs/promises';
import { DAY } from '@/core/calendar/durations';
import { importText } from '@/i18n/catalogue/import';
import { createApp, type App } from '@/state/app';
import { importReadings, previewImport } from '@/state/imports';
import { loadRange, openApp } from '@/state/loading';
import { pickFile } from '@/state/pickFile';
import { clockOf, contentsOf, type HealthFile } from '../scenarios/healthFile';
import { runScenario } from '../scenarios/history';

async function readHealthStore(path: string): Promise<App> {
  const file: HealthFile = JSON.parse(await readFile(path, 'utf8'));
  return runScenario({ now: clockOf(file), health: { contents: contentsOf(file) } });
}

async function importExport(path: string): Promise<App> {
  const app = await runScenario({});
  const { size } = await stat(path);
  app.services.documents.pick = async () => ({ bytes: size, text: () => readFile(path, 'utf8') });
  const picked = (await pickFile(app))!;
  if ('problem' in picked) throw new Error(importText.refusal(picked.problem));

  const reading = await previewImport(app, picked.text);
  if (reading.outcome === 'refused')
    throw new Error(importText.refusal(reading.refusal, reading.example));
  if (reading.outcome === 'ambiguous') throw new Error(importText.ambiguity(reading.example));
  for (const line of importText.skips(reading.found.skipped)) console.error(`Skipped ${line}.`);
  app.services.device.time = reading.found.feed.sensor.times.at(-1)! + DAY;
  if (!(await importReadings(app, reading.found))) throw new Error(importText.failed);
  return app;
}

/** Feeds the file to one app, then opens a second on the same storage, as the next launch would. */
export async function replayFile(path: string): Promise<App> {
  const first = await (/\.json$/i.test(path) ? readHealthStore(path) : importExport(path));
  const app = createApp(first.services);
  await openApp(app);
  const { storedDates } = app.store.getState();
  await loadRange(app, { from: storedDates[0], to: storedDates[storedDates.length - 1] });
  return app;
}
