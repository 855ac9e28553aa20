import { expect, test } from './support/app';

async function ask(page, question) {
  await page.getByRole('textbox', { name: 'Your question' }).fill(question);
  await page.keyboard.press('Enter');
}

test('acceptance 11: the coach answers offline, and makes no request', async ({
  app,
  page,
  context,
}) => {
  await app.open('acceptance-11');
  await expect(app.button('Ask Coach')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requests = [];
  context.on('request', (request) => requests.push(request.url()));

  await app.press('Ask Coach');
  await expect(app.text('This device has no on-device model.')).toBeVisible();
  await app.press('Did I go low this week?');
  await expect(app.text(/You went low on 1 of 7 nights/)).toBeInViewport();
  await expect(app.text('Consult your clinician before changing your treatment.')).toBeVisible();
  await app.press('↓ Low · Jan 5');
  await expect(app.text('Somogyi pattern')).toBeVisible();
  expect(requests).toEqual([]);
});

test('a chat is kept across restarts, offers the report, and can be deleted', async ({
  app,
  page,
}) => {
  await app.open('default', '/coach/2027-01-07');
  await ask(page, 'should i up my tresiba');
  await expect(app.text(/I can’t advise on starting/)).toBeVisible();
  await page.reload();
  await app.press('Share a report');
  await app.press('Done');
  await app.press('Delete this chat');
  await app.press('Delete');
  await expect(app.text('Ask about this night')).toBeVisible();
  await page.reload();
  await expect(app.text('Ask about this night')).toBeVisible();
});

test('a misbehaving model’s words never reach the screen', async ({ app, page }) => {
  await app.open('unsafe-model', '/coach/2027-01-07');
  await ask(page, 'What happened last night?');
  await expect(app.text('Thinking')).toBeVisible();
  await expect(app.text(/^Thu, Jan 7:/)).toBeVisible();
  expect(await app.standIns(({ coachModel }) => coachModel.asked.length)).toBe(1);
  await expect(page.getByRole('dialog')).not.toContainText(/412|insulin/);
});
