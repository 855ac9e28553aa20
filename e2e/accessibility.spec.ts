import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/app';

/** Each screen: its scenario, its path, words that show once it is whole, and what to press first. */
const SCREENS = {
  welcome: ['empty', '/welcome', 'Before you start'],
  permission: ['empty', '/welcome', 'Read only', 'I understand'],
  denied: ['denied', '/', 'Help for your monitor'],
  empty: ['empty', '/', 'Check the permission'],
  failing: ['failing', '/', 'Help for your monitor'],
  today: ['partly-denied', '/', 'is not allowed to read your sleep'],
  lowNight: ['default', '/night/2027-01-05', 'Somogyi pattern'],
  insufficient: ['acceptance-7', '/', 'Insufficient data'],
  trends: ['default', '/trends', 'a clear difference'],
  emptyTrends: ['empty', '/trends', 'Set injection day'],
  settings: ['default', '/settings', 'Settings sync'],
  journal: ['acceptance-8', '/journal/2027-01-07', 'Suggested from your evening'],
  hours: ['default', '/hours/2027-01-07', 'Correct this night only'],
  coach: ['default', '/coach/2027-01-07', 'You went low', 'Did I go low this week?'],
  tags: ['default', '/tags', 'Add a tag for anything'],
  references: ['default', '/references', 'Dawnline’s own choices'],
  import: ['default', '/import', 'Where to get it'],
  data: ['default', '/data', 'This cannot be undone', 'Delete journal'],
  about: ['default', '/about', 'Version 1'],
  privacy: ['default', '/privacy', 'Deleting your data'],
};

async function show(app, [scenario, path, words, control], options) {
  await app.open(scenario, path, { welcome: path === '/welcome' ? 'show' : 'skip', ...options });
  if (control) await app.press(control);
  await expect(app.text(words).first()).toBeVisible();
}

/** Runs in the page: the text that pokes out of the window, or out of any box around it. */
function clippedText() {
  const found = [];
  const texts = document.createTreeWalker(
    document.querySelector('[role=dialog]') ?? document.querySelector('#root'),
    NodeFilter.SHOW_TEXT,
  );
  while (texts.nextNode()) {
    const { parentElement, data } = texts.currentNode;
    if (parentElement.closest('[aria-hidden=true]')) continue;
    for (const word of data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, word.index);
      range.setEnd(texts.currentNode, word.index + word[0].length);
      const { left, right, width } = range.getBoundingClientRect();
      for (let box = parentElement; box && width > 0; box = box.parentElement) {
        const around = box.getBoundingClientRect();
        if (around.width > 0 && (left < around.left - 1 || right > around.right + 1))
          found.push(data);
      }
    }
  }
  return [...new Set(found)];
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`${name} has no serious axe finding, light or dark`, async ({ app, page }) => {
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await show(app, screen, { device: colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect(serious.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html}`)).toEqual([]);
    }
  });

  test(`${name} clips nothing at 320 wide, even at twice the text size`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    for (const text of ['1', '2']) {
      await show(app, screen, { text, device: text });
      await expect.poll(() => page.evaluate(clippedText)).toEqual([]);
    }
    if (name !== 'references') await expect(app.button('References').last()).toBeAttached();
  });
}

test('a sheet holds focus, and closes on Escape or Back', async ({ app, page }) => {
  const sheet = page.getByRole('dialog');
  await app.open('acceptance-3');
  await app.press('Ask Coach');
  for (let tabs = 0; tabs < 15; tabs++) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await app.press('References');
  await expect(sheet).toBeVisible();
  await page.goBack();
  await expect(sheet).toBeHidden();
  await expect(app.heading('Last night')).toBeVisible();
});
