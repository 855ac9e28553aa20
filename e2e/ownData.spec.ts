import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';

/** Hours from 23:00 on 3 November 2026, rising by 5 mg/dL an hour. */
function libreView(fromHour) {
  const rows = Array.from({ length: 33 - fromHour * 4 }, (_, index) => {
    const quarter = index + fromHour * 4;
    const [, month, day, time] = /-(\d+)-(\d+)T(\d+:\d+)/.exec(
      new Date(Date.UTC(2026, 10, 3, 23, quarter * 15)).toISOString(),
    );
    return `Libre;1;${day}.${month}.2026 ${time};0;${Math.round(100 + quarter * 1.25)};`;
  });
  return [
    'Gerät;Nummer;Zeit;Typ;Verlauf mg/dL;Scan mg/dL',
    ...rows,
    'Libre;1;04.11.2026 05:00;1;;50',
  ].join('\n');
}

test('a file is previewed, imported, shown with its date, and removed', async ({ app, page }) => {
  await app.open('denied');
  await app.press('Import readings');
  await app.pick('Choose a file', 'name,age\nx,4');
  await expect(page.getByRole('alert')).toContainText('does not have the columns');
  await app.pick('Choose a file', libreView(2));
  await app.press('Wednesday, November 4, 2026');
  await expect(app.text('25 sensor readings')).toBeVisible();

  await app.pick('Choose another file', libreView(0));
  await expect(app.text('33 sensor readings')).toBeVisible();
  await expect(app.text('1 row of scans')).toBeVisible();
  await app.press('Import');
  await app.press('See my nights');
  await expect(app.text('Wednesday, November 4, 2026')).toBeVisible();
  await expect(app.text('+40 mg/dL')).toBeVisible();

  await app.tab('Settings');
  await app.press(/^Import readings/);
  await app.press(/^Remove FreeStyle Libre/);
  await app.press('Remove readings');
  await expect(app.heading('Imported')).toBeHidden();
  await app.press('Back');
  await app.tab('Today');
  await expect(app.heading('Help for your monitor')).toBeVisible();
});

test('everything can be exported, deleted and restored', async ({ app, page }) => {
  await app.open('acceptance-9');
  await app.press('Journal');
  await page.getByRole('textbox', { name: 'Note' }).fill('Late flight');
  await app.press('Save');
  await app.press('Ask Coach');
  await app.press('Why did it get this label?');
  await app.press('Close');
  await app.tab('Settings');
  await page.getByRole('radio', { name: 'mmol/L' }).click();
  await app.press(/^Your data/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.press(/^Export everything/),
  ]);
  expect(download.suggestedFilename()).toBe('Dawnline-export-2027-01-07.json');

  await app.standIns(({ health }) => (health.contents = {}));
  await app.press('Delete everything');
  await app.press('Yes, delete');
  await app.press('I understand');
  await app.press('Continue');
  await expect(app.heading('No glucose readings yet.')).toBeVisible();

  await app.tab('Settings');
  await app.press(/^Your data/);
  await app.pick(/^Restore from an export/, readFileSync(await download.path(), 'utf8'));
  await expect(app.text('Restored 7 days of readings and 5 journal entries.')).toBeVisible();
  await app.press('Back');
  await app.tab('Trends');
  await expect(page.getByRole('group', { name: 'Alcohol: +1.4 mmol/L, 4 nights' })).toBeVisible();
  await app.tab('Today');
  await expect(app.text('Late flight')).toBeVisible();
  await app.press('Ask Coach');
  await expect(app.text(/A dawn pattern is a rise of at least/)).toBeVisible();
});
