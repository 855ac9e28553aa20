import { test as base, expect } from '@playwright/test';

export { expect };

export const TODAY = '2027-01-07';

export function addressOf(scenario, path = '/', options = {}) {
  return `${path}?${new URLSearchParams({ scenario, welcome: 'skip', now: `${TODAY}T11:30`, ...options })}`;
}

/** The app as a user meets it. Any error in the page fails the test. */
export const test = base.extend({
  app: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
    await run({
      button,
      open: (...address) => page.goto(addressOf(...address)),
      press: (name) => button(name).click(),
      tab: (name) => page.getByRole('tab', { name }).click(),
      heading: (name) => page.getByRole('heading', { name, exact: true }),
      /** Leaves out the pager's other pages, and screens that lie underneath. */
      text: (text) => page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')),
      standIns: (read, argument) =>
        page.evaluate(`(${read})(window.standIns, ${JSON.stringify(argument)})`),
      async pick(control, text) {
        const [chooser] = await Promise.all([
          page.waitForEvent('filechooser'),
          button(control).click(),
        ]);
        await chooser.setFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(text) });
      },
      async drag(from, to, y) {
        await page.mouse.move(from, y);
        await page.mouse.down();
        await page.mouse.move(to, y, { steps: 12 });
        await page.mouse.up();
      },
    });
    expect(errors).toEqual([]);
  },
});
