import { at, reopened, stateOf } from '../../../dev/__tests__/fixtures';
import { createStandIns } from '../../../dev/standIns/standIns';
import { memoryStorage } from '../../../dev/standIns/storage';
import { readChat } from '../chat';
import { listImports } from '../imports';
// What version 1.0.0 stores. Never edit it: a new format gets a fixture of its own.
import format1 from './storedFormat1.json';

test('the first storage format opens whole', async () => {
  const app = await reopened({
    services: createStandIns({ now: at(12), storage: memoryStorage(Object.entries(format1)) }),
  });
  expect(stateOf(app)).toMatchObject({
    welcomed: true,
    foundUnreadable: false,
    settings: { riseThreshold: 25, injectionDay: 5, unit: 'mmol/L', notificationsOn: true },
    customTags: [{ label: 'Hot room' }],
    journal: { '2026-11-02': { note: 'Juice at 3 🧃', acceptedSuggestions: ['alcohol'] } },
    nights: [
      { nightDate: '2026-10-20', wakingMgdl: 201, trace: { origin: 'lingo' } },
      { nightDate: '2026-11-01', riseMgdl: 36, sleepHours: 9, readingCount: 37 },
      {
        nightDate: '2026-11-02',
        nadirMgdl: 52,
        wakingMgdl: 103,
        windowBasis: 'correction',
        lowFingerStick: { mgdl: 61 },
      },
    ],
  });
  expect(await readChat(app, '2026-11-02')).toMatchObject([{ role: 'user' }, { kind: 'answer' }]);
  expect(await listImports(app)).toMatchObject([{ origin: 'lingo' }]);
});
