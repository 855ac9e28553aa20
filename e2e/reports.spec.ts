import { extractText, getDocumentProxy } from 'unpdf';
import { expect, test } from './support/app';

/** Prints what the share sheet was given, as the phone's web view would. */
async function printShared(app, context) {
  const latest = () => app.standIns(({ documents }) => documents.shared.at(-1));
  await expect.poll(latest).toBeTruthy();
  const { fileName, text, anchor } = await latest();
  const printer = await context.newPage();
  const requests = [];
  printer.on('request', (request) => requests.push(request.url()));
  await printer.setContent(text);
  const pdf = await getDocumentProxy(
    new Uint8Array(await printer.pdf({ preferCSSPageSize: true })),
  );
  expect(requests).toEqual([]);
  const pages = (await extractText(pdf)).text.map((page) => page.replace(/\s+/g, ' '));
  const width = Math.round((await pdf.getPage(1)).view[2]);
  return { fileName, anchor, pages, width, printer };
}

test('acceptance 10: a night’s PDF has the curve, class, time in range and details', async ({
  app,
  page,
  context,
}) => {
  await app.open('acceptance-10');
  await app.press('Share PDF');
  await expect(page.getByRole('dialog', { name: 'Dawnline-night-2027-01-07.pdf' })).toBeVisible();
  const { pages, width, anchor, printer } = await printShared(app, context);
  expect([pages.length, width]).toEqual([1, 612]);
  expect(anchor.width).toBeGreaterThan(0);
  for (const words of [
    'Dawn pattern +36 mg/dL',
    'Bed 11:00 PM',
    'Time in range 100% in range 70–180',
    'Nadir 95 mg/dL at 3:00 AM',
    'Waking 131 mg/dL at 7:00 AM',
    'Coverage 100%',
    'Dexcom G7',
    'Rise threshold: 30',
    'Monnier',
    'not a medical device',
    'Made Jan 7, 2027',
  ]) {
    expect(pages[0]).toContain(words);
  }
  const curve = await printer.locator('path[stroke-width="3"]').first().getAttribute('d');
  expect(curve.match(/[ML]/g)).toHaveLength(97);
});

test('HTML in a note or a tag prints as text, and the fullest night still takes one page', async ({
  app,
  page,
  context,
}) => {
  const note = '<img src=x onerror=alert(1)></table>';
  await app.open('acceptance-4');
  await app.press('Journal');
  await page.getByRole('textbox', { name: 'Note' }).fill(note.padEnd(500, '\nWW'));
  for (const chip of await page.getByRole('checkbox').all()) await chip.click();
  await page.getByRole('textbox', { name: 'New tag' }).fill('<b>&amp;');
  await app.press('Save');
  await app.press('Share PDF');
  const { pages } = await printShared(app, context);
  expect(pages).toHaveLength(1);
  expect(pages[0]).toMatch(/Low of 58.*Somogyi pattern/);
  expect(pages[0]).toContain(note);
  expect(pages[0]).toContain('<b>&amp;');
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB' });

  test('four weeks print on A4 in mmol/L, and a failure offers a retry', async ({
    app,
    page,
    context,
  }) => {
    await app.open('default', '/trends');
    await page.getByRole('radiogroup', { name: 'Report length' }).getByText('4 weeks').click();
    await app.standIns(({ documents }) => (documents.printing = 'fails'));
    await app.press('Export PDF');
    await expect(page.getByRole('alert')).toHaveText('The PDF could not be made.');
    await app.standIns(({ documents }) => (documents.printing = 'works'));
    await app.press('Try again');

    const { pages, width, fileName } = await printShared(app, context);
    expect([fileName, width]).toEqual(['Dawnline-2026-12-11-to-2027-01-07.pdf', 595]);
    expect(pages[0]).toMatch(
      /A low on \d of 28 nights.*26 of 28.*3\.9–10\.0 mmol\/L.*Median.*not a medical device/,
    );
    expect(pages[1]).toMatch(/^Night by night/);
    expect(
      pages
        .slice(1)
        .join(' ')
        .match(/(Mon|Tue|Wed|Thu|Fri|Sat|Sun),? \d+ (Dec|Jan)/g),
    ).toHaveLength(28);
    expect(pages.at(-1)).toContain('Dose week');
  });
});

test('a PDF that never comes shows progress, then a retry', async ({ app, page }) => {
  await page.clock.install();
  await app.open('acceptance-10');
  await app.standIns(({ documents }) => (documents.printing = 'hangs'));
  await app.press('Share PDF');
  await expect(app.button('Making PDF')).toBeVisible();
  await page.clock.runFor('00:31');
  await expect(app.button('Try again')).toBeVisible();
});
