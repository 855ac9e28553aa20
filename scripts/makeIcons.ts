// Draws every icon from assets/mark.svg.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { darkPalette, lightPalette } from '@/design/tokens';

interface Picture {
  file: string;
  width: number;
  height?: number;
  /** How much of the picture's width the mark takes. */
  share: number;
  onSky?: boolean;
  white?: boolean;
}

const PICTURES: Picture[] = [
  { file: 'icon.png', width: 1024, share: 0.76, onSky: true },
  // A watch, and many Android launchers, cut the icon to a circle.
  { file: 'watch-icon.png', width: 1024, share: 0.68, onSky: true },
  { file: 'adaptive-icon.png', width: 1024, share: 0.5 },
  { file: 'monochrome-icon.png', width: 1024, share: 0.5, white: true },
  { file: 'notification-icon.png', width: 96, share: 0.94, white: true },
  { file: 'splash.png', width: 768, share: 0.8 },
  // Browsers read a PNG by this name too.
  { file: '../dev/public/favicon.ico', width: 64, share: 0.84, onSky: true },
  { file: 'mark.png', width: 384, height: 240, share: 1 },
];

const SKY = `<linearGradient id="sky" x2="0" y2="1">
  <stop stop-color="${darkPalette.sky}"/><stop offset="1" stop-color="${lightPalette.accent}"/>
</linearGradient><rect width="100%" height="100%" fill="url(#sky)"/>`;

async function draw({ file, width, height = width, share, onSky, white }: Picture): Promise<void> {
  const source = readFileSync('assets/mark.svg', 'utf8');
  const place = `x="${(width * (1 - share)) / 2}" width="${width * share}" height="${height}"`;
  const mark = (white ? source.replace(/#\w{6}/g, '#FFFFFF') : source).replace(
    '<svg',
    `<svg ${place}`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${onSky ? SKY : ''}${mark}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  await (onSky ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(`assets/${file}`);
}

void Promise.all(PICTURES.map(draw));
