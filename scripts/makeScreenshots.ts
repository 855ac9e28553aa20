// Remakes the README's pictures from the default scenario.
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { chromiumOptions, serveBuild } from './browser';
import { run } from './run';

const PHONE = { width: 390, height: 844 };
const GAP = 16;

const SHOTS = [
  { path: '/', day: '06', colorScheme: 'light' },
  { path: '/', day: '05', colorScheme: 'dark' },
  { path: '/trends', day: '07', colorScheme: 'light' },
  { path: '/journal/2027-01-07', day: '07', colorScheme: 'dark' },
] as const;

async function shoot(browser: Browser, url: string, shot: (typeof SHOTS)[number]): Promise<Buffer> {
  const page = await browser.newPage({
    viewport: PHONE,
    locale: 'en-US',
    colorScheme: shot.colorScheme,
    reducedMotion: 'reduce',
  });
  await page.goto(`${url}${shot.path}?welcome=skip&now=2027-01-${shot.day}T11:00`, {
    waitUntil: 'networkidle',
  });
  return page.screenshot({ style: ':focus-visible { outline: none }' });
}

async function main(): Promise<void> {
  run('npm run -s build:web');
  const [server, browser] = await Promise.all([serveBuild(), chromium.launch(chromiumOptions())]);
  const pictures: Buffer[] = [];
  for (const shot of SHOTS) pictures.push(await shoot(browser, server.url, shot));
  await browser.close();
  server.stop();

  const pitch = PHONE.width + GAP;
  await sharp({
    create: {
      width: pictures.length * pitch - GAP,
      height: PHONE.height,
      channels: 4,
      background: '#0000',
    },
  })
    .composite(pictures.map((input, index) => ({ input, left: index * pitch, top: 0 })))
    .toFile('docs/screens.png');
}

void main();
