import { addressOf, expect, test, TODAY } from './support/app';

test('acceptance 12: thresholds changed on the phone appear on the tablet', async ({
  app,
  page,
  context,
}) => {
  const threshold = (device) => device.getByRole('textbox', { name: 'Rise threshold' });
  await app.open('acceptance-12', '/settings');
  await threshold(page).fill('45');
  await threshold(page).press('Enter');

  const tablet = await context.newPage();
  await tablet.goto(addressOf('acceptance-12', '/settings', { device: 'tablet' }));
  await expect(threshold(tablet)).toHaveValue('45');
  await tablet.getByRole('button', { name: 'Raise rise threshold' }).click();
  await expect(threshold(page)).toHaveValue('46');
});

test('the switch explains a block, and a tapped notification opens its night', async ({
  app,
  page,
}) => {
  await app.open('acceptance-3', '/settings');
  await app.standIns(({ notifier }) => (notifier.permission = 'blocked'));
  await page.getByRole('switch', { name: 'Morning notification' }).click();
  await expect(page.getByRole('alert')).toContainText('blocking notifications');
  await app.press('Open Settings');
  await app.standIns(({ notifier, background, device }) => {
    notifier.permission = background.permission = 'granted';
    device.comeToForeground();
  });
  await expect(page.getByRole('alert')).toBeHidden();
  await page.getByText('Dawn pattern last night: glucose rose +36 mg/dL.').click();
  await expect(page).toHaveURL(`/night/${TODAY}`);
});

test('Health Connect’s link opens the policy, even before onboarding', async ({ app }) => {
  await app.open('denied', '/', { welcome: 'show' });
  await expect(app.heading('Welcome to Dawnline')).toBeVisible();
  await app.standIns(({ device }) => device.requestPolicy());
  await expect(app.heading('What can leave the device')).toBeVisible();
  await app.press('Back');
  await expect(app.button('I understand')).toBeVisible();
});
