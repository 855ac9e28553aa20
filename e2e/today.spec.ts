import { expect, test, TODAY } from './support/app';

const played = ({ haptics }) => haptics.played;

async function onboard(app, scenario) {
  await app.open(scenario, '/', { welcome: 'show' });
  await expect(app.text('It is not a medical device')).toBeVisible();
  await app.press('I understand');
  await app.press('Continue');
}

const mendStore = ({ health, device }) => {
  Object.assign(health, { problems: {}, delay: 0, lateness: 0 });
  device.comeToForeground();
};

test('acceptance 1: a fresh install with no readings shows the empty state', async ({ app }) => {
  await onboard(app, 'acceptance-1');
  await expect(app.heading('No glucose readings yet.')).toBeVisible();
  await expect(app.text('Make sure your monitor app writes to the health store.')).toBeVisible();
  await expect(app.button('Open Settings')).toBeVisible();
});

test('acceptance 2: a denial offers Open Settings, which opens them', async ({ app }) => {
  await onboard(app, 'acceptance-2');
  await app.press('Open Settings');
  expect(await app.standIns(({ device }) => device.opened)).toEqual(['settings:health']);
  await app.standIns(mendStore);
  await expect(app.heading('No glucose readings yet.')).toBeVisible();
});

test('acceptance 3: 95 to 131 is a dawn pattern of +36, with a haptic', async ({ app }) => {
  await app.open('acceptance-3');
  await expect(app.text(/^Dawn pattern$/)).toBeVisible();
  await expect(app.text('+36 mg/dL')).toBeVisible();
  await expect.poll(() => app.standIns(played)).toEqual(['dawn']);
});

test('acceptance 4: 58 to 110 is Somogyi, with the low first', async ({ app }) => {
  await app.open('acceptance-4');
  const badge = await app.text('Somogyi pattern').boundingBox();
  const low = await app.text('Low of 58 mg/dL at 3:00 AM').boundingBox();
  expect(low.y).toBeLessThan(badge.y);
  expect(await app.standIns(played)).toEqual([]);
});

test('acceptance 5: a rise threshold of 40 makes the night none, with no restart', async ({
  app,
  page,
}) => {
  await app.open('acceptance-5');
  await expect(app.text(/^Dawn pattern$/)).toBeVisible();
  await app.tab('Settings');
  const field = page.getByRole('textbox', { name: 'Rise threshold' });
  await field.fill('400');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('from 10 to 100 mg/dL. It is still 30.');
  await field.fill('40');
  await app.tab('Today');
  await expect(app.text('No dawn pattern')).toBeVisible();
});

test('acceptance 6: four swipes go back, and a fifth does nothing', async ({ app, page }) => {
  await app.open('acceptance-6');
  for (const title of [
    'Last night',
    '2 nights ago',
    '3 nights ago',
    '4 nights ago',
    '5 nights ago',
  ]) {
    await expect(app.heading(title)).toBeVisible();
    await page.getByRole('slider').hover();
    await app.drag(50, 340, (await page.getByRole('slider').boundingBox()).y - 30);
  }
  await page.getByRole('slider').hover();
  await expect(app.heading('5 nights ago')).toBeVisible();
  await expect(app.button('Previous night')).toBeDisabled();
  expect((await app.standIns(played)).filter((cue) => cue === 'pageTurn')).toHaveLength(4);
});

test('acceptance 7: a 55-minute gap is insufficient, with its coverage', async ({ app }) => {
  await app.open('acceptance-7');
  await expect(app.text('Insufficient data')).toBeVisible();
  await expect(app.text('90% coverage')).toBeVisible();
});

test('quick presses and a turn of the device keep the title and the page together', async ({
  app,
  page,
}) => {
  await app.open('acceptance-9');
  await app.button('Previous night').click({ clickCount: 4, delay: 20 });
  await app.press('Next night');
  await expect(app.text('+50 mg/dL')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.text('+50 mg/dL')).toBeInViewport({ ratio: 1 });
  await expect(app.heading('4 nights ago')).toBeVisible();
});

test('the curve can be dragged without turning the page, and stepped through by keys', async ({
  app,
  page,
}) => {
  await app.open('acceptance-9');
  const curve = page.getByRole('slider');
  await curve.hover();
  await app.drag(60, 385, (await curve.boundingBox()).y + 90);
  await expect(app.text('134 mg/dL at 9:00 AM')).toBeVisible();
  await expect(app.heading('Last night')).toBeVisible();
  await curve.press('ArrowLeft');
  await expect(curve).toHaveAttribute('aria-valuetext', /at 8:55/);
});

test('a night’s hours can be corrected, and the correction undone', async ({ app, page }) => {
  await app.open('acceptance-3');
  await app.press(/^Sleep 11:00/);
  await page.getByLabel('Wake time', { exact: true }).fill('00:30');
  await expect(app.button('Save')).toBeDisabled();
  await page.getByLabel('Wake time', { exact: true }).fill('05:00');
  await app.press('Save');
  await expect(app.text('+18 mg/dL')).toBeVisible();
  await app.press(/as corrected for this night/);
  await app.press('Undo my correction');
  await expect(app.text('+36 mg/dL')).toBeVisible();
});

test('a slow read shows loading, then a retry', async ({ app }) => {
  await app.open('slow');
  await expect(app.heading('Reading Apple Health')).toBeVisible();
  await expect(app.heading('Apple Health is slow to answer')).toBeVisible();
  await app.standIns(({ health }) => (health.delay = 0));
  await app.press('Try again');
  await expect(app.heading('Last night')).toBeVisible();
});

test('late readings show as waiting, until they come', async ({ app }) => {
  await app.open('waiting', '/', { now: `${TODAY}T08:00` });
  await expect(app.text('Waiting for readings')).toBeVisible();
  await expect(app.text(/The newest reading is from 4:57/)).toBeVisible();
  await app.standIns(mendStore);
  await expect(app.text('Waiting for readings')).toBeHidden();
});

test('with sleep denied, the usual hours stand in, with a note', async ({ app }) => {
  await app.open('partly-denied');
  await expect(app.text('Dawnline is not allowed to read your sleep')).toBeVisible();
  await expect(app.button(/the usual hours/)).toBeVisible();
});

test('permission withdrawn later keeps the nights and offers Open Settings', async ({ app }) => {
  await app.open('partly-denied');
  await expect(app.heading('Last night')).toBeVisible();
  await app.standIns(({ health, device }) => {
    health.problems = { all: 'denied' };
    device.comeToForeground();
  });
  await expect(app.heading('Glucose access is off')).toBeVisible();
  await expect(app.button('Open Settings')).toBeVisible();
  await expect(app.button('Share PDF')).toBeVisible();
});

test('once midnight passes, the night is no longer called last night', async ({ app, page }) => {
  await page.clock.install({ time: `${TODAY}T23:58:00-05:00` });
  await app.open('acceptance-3', '/', { now: '' });
  await expect(app.heading('Last night')).toBeVisible();
  await page.clock.fastForward('03:00');
  await expect(app.heading('Last night')).toBeHidden();
  await expect(app.text('Thursday, January 7')).toBeVisible();
});

test('the stand-ins’ controls load a health-store file, in its own zone', async ({ app }) => {
  const bed = Date.parse('2024-07-01T22:00Z') / 1000;
  const glucose = Array.from({ length: 97 }, (_, index) => [bed + index * 300, 100 + index / 2]);
  await app.open('default', '/', { controls: '' });
  await app.pick(
    'Load a health-store file',
    JSON.stringify({ timeZone: 'Europe/London', glucose, sleep: [[bed, bed + 28_800, 'core']] }),
  );
  await expect(app.text('+48 mg/dL')).toBeVisible();
  await expect(app.button(/^Sleep 11:00/)).toBeVisible();
});

test('a slow drag past halfway turns the page', async ({ app, page }) => {
  await app.open('acceptance-9');
  await app.text(/^Dawn pattern$/).hover({ position: { x: 1, y: 9 } });
  const { y } = await app.text(/^Dawn pattern$/).boundingBox();
  await page.mouse.down();
  for (let x = 100; x <= 380; x += 40) {
    await page.mouse.move(x, y + 9);
    await page.waitForTimeout(120);
  }
  await page.mouse.up();
  await expect(app.heading('2 nights ago')).toBeVisible();
  await expect(app.text('No dawn pattern')).toBeInViewport({ ratio: 1 });
  await app.press('Next night');
  await expect(app.text('+30 mg/dL')).toBeInViewport({ ratio: 1 });
});

test('a refresh or a new threshold leaves the pager on its night', async ({ app }) => {
  await app.open('acceptance-9');
  await app.press('Previous night');
  await app.standIns(({ device }) => device.comeToForeground());
  await expect(app.text('+20 mg/dL')).toBeInViewport({ ratio: 1 });
  await app.press('Check for new readings');
  await app.tab('Settings');
  await app.press('Raise rise threshold');
  await app.tab('Today');
  await expect(app.text('to 120 on waking, short of your +31 threshold')).toBeVisible();
  await expect(app.heading('2 nights ago')).toBeVisible();
});
