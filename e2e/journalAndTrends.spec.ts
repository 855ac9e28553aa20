import { expect, test, TODAY } from './support/app';

test('acceptance 8: a workout at 19:00 suggests evening exercise, and one tap adds it', async ({
  app,
  page,
}) => {
  await app.open('acceptance-8');
  await app.press('Journal');
  const suggestion = page.getByRole('checkbox', {
    name: /Evening exercise Workout 7:00\sPM, 45 min/,
  });
  await suggestion.click();
  await expect(suggestion).toBeChecked();
  await app.press('Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.text('Evening exercise')).toBeVisible();
});

test('acceptance 9: a tag’s effect is the difference of the two means', async ({ app, page }) => {
  await app.open('acceptance-9');
  await app.tab('Trends');
  await expect(page.getByRole('group', { name: 'Alcohol: +25 mg/dL, 4 nights' })).toContainText(
    '+25 mg/dL',
  );
  await expect(page.getByRole('img', { name: 'Dawn score 71%: 5 of 7' })).toBeVisible();
});

test('closing the journal asks first, and a failed save keeps the edit', async ({ app, page }) => {
  await app.open('acceptance-3');
  await app.press('Journal');
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.fill('Pizza');
  await page.getByRole('textbox', { name: 'New tag' }).fill('Travel');
  await page.keyboard.press('Escape');
  await app.press('Keep editing');
  await expect(app.text('5 / 500')).toBeVisible();

  await page.evaluate(() => {
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new Error('Full');
    };
  });
  await app.press('Save');
  await expect(page.getByRole('dialog').getByRole('alert').last()).toContainText(
    'could not be saved',
  );
  await page.evaluate(() => void (Storage.prototype.setItem = window.setItem));
  await app.press('Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await expect(app.text('Travel')).toBeVisible();
  await app.press('Journal');
  await note.fill('Salad');
  await app.press('Close');
  await app.press('Discard changes');
  await expect(app.text('Pizza')).toBeVisible();

  await app.press('Journal');
  await app.press('Delete entry');
  await app.press('Delete');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.text('Pizza')).toBeHidden();
});

test('Settings chooses the journal’s tags, and own tags can be renamed and removed', async ({
  app,
  page,
}) => {
  const chip = (name) => page.getByRole('checkbox', { name });
  await app.open('acceptance-3', '/settings');
  await chip('Illness').click();
  await app.press(/^Your own tags/);
  await page.getByRole('textbox', { name: 'New tag' }).fill('Travle');
  await app.press('Add tag');
  await app.press('Rename Travle');
  await page.getByRole('textbox', { name: 'Tag name' }).fill('Travel');
  await app.press('Save');
  await app.press('Close');
  await app.tab('Today');
  await app.press('Journal');
  await expect(chip('Travel')).toBeVisible();
  await expect(chip('Illness')).toBeHidden();
  await app.press('More tags');
  await chip('Illness').click();
  await app.press('Edit my tags');
  await app.press('Remove Travel');
  await app.press('Remove tag');
  await app.press('Close');
  await expect(chip('Illness')).toBeChecked();
  await expect(chip('Travel')).toBeHidden();
});

test('a day in the calendar, or a point on the scatter chart, opens its night', async ({
  app,
  page,
}) => {
  await app.open('default', '/trends');
  await app.press('Previous month');
  await app.press('Previous month');
  await app.press(/^Friday, November 20/);
  await expect(app.heading('Nov 20')).toBeVisible();
  await expect(app.button('Ask Coach')).toBeVisible();

  await app.open('acceptance-3', '/trends');
  await page.getByRole('img', { name: 'Sleep against rise' }).locator('path').last().click();
  await expect(page).toHaveURL(`/night/${TODAY}`);
});
