import * as fc from 'fast-check';
import { importText } from '@/i18n/catalogue/import';
import { at, contentsFor } from '../../../../dev/__tests__/fixtures';
import { clarityFile, libreViewFile, lingoFile } from '../../../../dev/scenarios/exportFiles';
import { rising } from '../../../../dev/scenarios/plainNight';
import { simulate } from '../../../../dev/scenarios/simulation';
import { readExport } from '../readExport';

const read = (text, order) =>
  readExport(text, { now: at(12, '2027-12-31'), monitorNames: importText.monitors, order });
const seriesOf = (readings) => ({
  times: readings.map((each) => each.timestamp),
  values: readings.map((each) => Math.round(each.mgdl)),
});
const sensorIn = async (text, order) => (await read(text, order)).found.feed.sensor;
const everyFiveMinutes = (...values) =>
  values.map((mgdl, index) => ({ timestamp: at(index / 12), mgdl }));

const { glucose } = contentsFor([rising(95, 131)]);
const FILES = {
  clarity: clarityFile(glucose),
  libreview: libreViewFile(glucose),
  lingo: lingoFile(glucose),
};

describe.each(Object.entries(FILES))('a %s file', (origin, file) => {
  test.each([
    ['as exported', (text) => text],
    ['with a BOM', (text) => `\ufeff${text}`],
    ['with semicolons', (text) => text.replaceAll(',', ';')],
    ['with tabs', (text) => text.replaceAll(',', '\t')],
    ['with old Mac line ends', (text) => text.replaceAll('\n', '')],
    ['with empty rows', (text) => text.replaceAll('\n', '\n,,\r\r\n')],
    ['under a title', (text) => `sep=,\nMy readings in mg/dL\n\n${text}`],
    ['in lower case', (text) => text.toLowerCase()],
    ['with every cell quoted', (text) => text.replace(/[^,\r\n]+/g, '" $& "')],
  ])('reads the same %s', async (_, save) => {
    expect((await read(save(file))).found).toMatchObject({
      origin,
      feed: { sensor: seriesOf(glucose) },
    });
  });

  test('never crashes, however it is damaged', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(600),
        fc.nat(200),
        fc.string({ unit: fc.constantFrom(...'",;\n\t-:/.0 9TZé') }),
        async (from, length, filler) => {
          const { outcome } = await read(
            file.slice(0, from) + filler + file.slice(from + length, 1200),
          );
          expect(['read', 'ambiguous', 'refused']).toContain(outcome);
        },
      ),
      { seed: 11, numRuns: 120 },
    ));
});

test('any text at all is refused by name', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) =>
      expect((await read(text)).outcome).toBe('refused'),
    ),
    { seed: 5 },
  ));

test('a file of many chunks loses no row', async () => {
  const readings = simulate({ from: '2026-12-10', to: '2027-01-07' }).glucose.filter(
    (each) => !each.fingerStick,
  );
  expect(await sensorIn(clarityFile(readings))).toMatchObject(seriesOf(readings));
});

test.each([
  ['Low', 'High'],
  ['Niedrig', 'Hoch'],
  ['Žemas', 'Aukštas'],
])('Clarity’s %s and %s are 39 and 401', async (low, high) => {
  const file = clarityFile(everyFiveMinutes(70, 30, 30, 90, 330, 450, 390))
    .replaceAll('Low', low)
    .replaceAll('High', high);
  expect((await sensorIn(file)).values).toEqual([70, 39, 39, 90, 330, 401, 390]);
});

test('Lingo’s "Out of range" goes by its neighbours', async () => {
  const file = lingoFile(everyFiveMinutes(40, 60, 50, 50, 58, 190, 220, 220));
  expect((await sensorIn(file)).values).toEqual([54, 60, 54, 54, 58, 190, 201, 201]);
});

test('a damaged cell is reported, and never becomes a low', async () => {
  const { found } = await read(clarityFile(everyFiveMinutes(45, 46, 47)).replace(',46,', ',#N/A,'));
  expect(found.feed.sensor.values).toEqual([45, 47]);
  expect(found.skipped.badValue).toEqual({ count: 1, first: { row: 5, text: '#N/A' } });
});

describe('LibreView', () => {
  const german = [
    'Gerät;Seriennummer;Gerätezeitstempel;Aufzeichnungstyp;Glukosewert-Verlauf mmol/L;Glukose-Scan mmol/L;Notizen;Glukose-Teststreifen mmol/L',
    'Libre;0;13.01.27 01:00;0;3,9;;;',
    'Libre;0;13.01.27 01:15;0;10;;;',
    'Libre;0;13.01.27 01:05;1;;2,2;;',
    'Libre;0;13.01.27 01:06;2;;;;3,1',
    'Libre;0;13.01.27 01:07;6;;;"zwei\nZeilen; hier";',
  ].join('\n');

  test('takes type 0 as the trace and strips as finger-sticks, in any language', async () => {
    const { found } = await read(german, 'dayFirst');
    expect(found).toMatchObject({
      unit: 'mmol/L',
      feed: { sensor: { values: [70, 180] }, fingerSticks: { values: [56] } },
    });
    expect(found.skipped).toMatchObject({ scan: { count: 1 }, otherRow: { count: 1 } });
  });

  const twelveHour = (_, hour, minute) =>
    ` ${hour % 12 || 12}:${minute} ${hour < 12 ? 'a. m.' : 'PM'}`;
  test.each(['$2/$1/$3', '$3/$2/$1', '$1.$2.$3', '$1-Jan-$3'])(
    'settles dates written as %s from the whole file',
    async (spelling) => {
      const file = FILES.libreview
        .replace(/0?(\d+)-0?(\d+)-(\d+)/g, spelling)
        .replace(/ (\d\d):(\d\d)/g, twelveHour);
      expect(await sensorIn(file)).toMatchObject(seriesOf(glucose));
    },
  );

  test('asks only when one day could be either date', async () => {
    const file = libreViewFile(everyFiveMinutes(100, 101));
    expect((await read(file)).meanings).toEqual([
      { order: 'dayFirst', date: '2027-01-07' },
      { order: 'monthFirst', date: '2027-07-01' },
    ]);
    expect((await read(file, 'monthFirst')).found.dates.from).toBe('2027-07-01');
  });

  test.each([
    [15, libreViewFile],
    [16, libreViewFile],
    [5, libreViewFile],
    [5, clarityFile],
  ])('untangles the repeated autumn hour at %d-minute steps', async (stepMinutes, write) => {
    const readings = contentsFor(
      [
        {
          curve: [
            [-2, 250],
            [7, 50],
          ],
          stepMinutes,
        },
      ],
      '2026-11-01',
    ).glucose;
    expect(await sensorIn(write(readings))).toMatchObject(seriesOf(readings));
  });
});

test.each([
  ['empty', ' \n'],
  ['notText', 'PK\u0003\u0004\0\0'],
  ['unknownKind', 'name,age\nx,4'],
  ['noUnit', 'time,steps\n2027-01-07 06:00,40'],
  ['noDates', FILES.clarity.replace(/T\d\d:\d\d:\d\d/g, '')],
  ['brokenQuote', FILES.libreview.replace(',0,95,,', ',0,95,,"a note')],
  ['mixedDates', FILES.libreview.replaceAll('06-01-2027', '2027-06-01')],
  ['wrongUnit', FILES.clarity.replaceAll('mg/dL', 'mmol/L')],
  ['lostDecimals', FILES.libreview.replaceAll('mg/dL', 'mmol/L').replace(/,0,\d+/g, ',0,5,6')],
  ['noReadings', FILES.clarity.replaceAll('2027', '2031')],
])('refuses with %s', async (refusal, text) => {
  expect(await read(text)).toMatchObject({ outcome: 'refused', refusal });
});
