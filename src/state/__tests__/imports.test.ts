import {
  appWith,
  at,
  contentsFor,
  draft,
  inZone,
  lastNightOf,
  reopened,
  stateOf,
  TODAY,
} from '../../../dev/__tests__/fixtures';
import { rising } from '../../../dev/scenarios/plainNight';
import { clarityFile, libreViewFile, lingoFile } from '../../../dev/scenarios/exportFiles';
import { importReadings, listImports, previewImport, removeImport } from '../imports';
import { saveJournal } from '../journal';
import { pickFile } from '../pickFile';
import { refresh } from '../refresh';

const DAWN = rising(95, 131);
const fileOf = (plans, write = clarityFile, last = TODAY) =>
  write(contentsFor(plans, last).glucose);
const stored = (app) => Object.fromEntries(app.services.storage.entries);
const bring = async (app, text) => importReadings(app, (await previewImport(app, text)).found);

test('a file works without health permission, outlives a refresh, and leaves no name or serial', async () => {
  const app = await appWith([], {
    health: { store: 'healthConnect', problems: { all: 'denied' } },
  });
  await bring(app, fileOf(Array(40).fill(DAWN), libreViewFile, '2026-10-20'));
  await refresh(app);
  const { nights } = stateOf(await reopened(app));
  expect(nights.map((night) => `${night.classification} ${night.windowBasis}`)).toEqual(
    Array(40).fill('dawn usual'),
  );
  expect(JSON.stringify(stored(app))).not.toMatch(/OWNERNAME|SERIAL42/);
});

test('imported nights take their sleep from the health store', async () => {
  const { sleep } = contentsFor([{ ...DAWN, sleep: [[0, 6]] }], '2026-06-01');
  const app = await appWith([], { health: { contents: { sleep } } });
  await bring(app, fileOf([DAWN], clarityFile, '2026-06-01'));
  expect(lastNightOf(app)).toMatchObject({ sleepSource: 'stages', windowEnd: at(6, '2026-06-01') });
});

test('importing twice changes nothing, even after travel', async () => {
  const app = await appWith([]);
  const file = fileOf([DAWN, DAWN]);
  await bring(app, file);
  const first = stored(app);
  await bring(app, file);
  await inZone('America/Chicago', () => bring(app, file));
  expect(stored(app)).toEqual(first);
});

test.each([
  ['the file', { gap: [1, 4] }, {}, 'clarity', 80],
  ['the health store', {}, { gap: [1, 1.5] }, 'health', 95],
])(
  'uses %s when it covers the night better, and never mixes them',
  async (_, inStore, inFile, origin, nadirMgdl) => {
    const app = await appWith([{ ...DAWN, ...inStore }]);
    await bring(app, fileOf([{ ...rising(80, 140), ...inFile }]));
    await refresh(app);
    expect(lastNightOf(app)).toMatchObject({ trace: { origin }, nadirMgdl, readingCount: 97 });
  },
);

test('a later file with a hole in it does not take away an earlier file’s low', async () => {
  const app = await appWith([]);
  await bring(app, fileOf([rising(50, 120)]));
  await bring(app, fileOf([{ ...rising(50, 120), gap: [0, 5] }]));
  expect(lastNightOf(app)).toMatchObject({ classification: 'somogyi', low: { mgdl: 50 } });
});

test('removing a file leaves the health store’s nights and the journal', async () => {
  const app = await appWith([DAWN]);
  await saveJournal(app, '2027-01-06', draft(['stress']));
  const before = stored(app);
  await bring(app, fileOf([DAWN, DAWN, rising(80, 140)], lingoFile));
  const imports = await listImports(app);
  expect(imports).toEqual([{ origin: 'lingo', dates: { from: '2027-01-04', to: TODAY } }]);
  await removeImport(app, imports[0]);
  expect(stored(app)).toEqual(before);
  expect(stateOf(app).nights).toHaveLength(1);
});

test('an import that runs out of room leaves storage as it was', async () => {
  const app = await appWith([DAWN]);
  const before = stored(app);
  app.services.storage.capacity = 6000;
  expect(await bring(app, fileOf(Array(30).fill(rising(60, 140))))).toBe(false);
  expect(stored(app)).toEqual(before);
  expect(stateOf(app).nights).toMatchObject([{ nadirMgdl: 95 }]);
});

test('a file over 50 MB is refused unread, and the picker’s copy is released', async () => {
  const app = await appWith([]);
  const file = { bytes: 50_000_001, text: jest.fn(), release: jest.fn() };
  app.services.documents.pick = async () => file;
  expect(await pickFile(app)).toEqual({ problem: 'tooLarge' });
  expect(file.text).not.toHaveBeenCalled();
  expect(file.release).toHaveBeenCalled();
});
