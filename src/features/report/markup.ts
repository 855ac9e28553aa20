import type { Scene } from '@/design/charts/scene';
import { pathAttributes, ROUND_STROKES, textAttributes } from '@/design/charts/svgAttributes';
import { lightPalette } from '@/design/tokens';

/** HTML that is safe as it stands. Only `markup` makes it, so all other text gets escaped. */
export interface Markup {
  source: string;
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function write(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'source' in content ? content.source : content.map(write).join('');
}

export function markup(fixed: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: fixed.map((part, index) => part + write(contents[index])).join('') };
}

function attributes(values: object): Markup[] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
}

export function sceneMarkup({ width, height, outlines, labels }: Scene): Markup {
  const paths = outlines.map(
    (outline) => markup`<path${attributes(pathAttributes(outline, lightPalette))}/>`,
  );
  const texts = labels.map((label) => {
    const look = {
      ...textAttributes(label, lightPalette),
      fontWeight: label.bold ? 700 : undefined,
    };
    return markup`<text${attributes(look)}>${label.text}</text>`;
  });
  const frame = attributes({ width, height, ...ROUND_STROKES });
  return markup`<svg viewBox="0 0 ${width} ${height}"${frame}>${paths}${texts}</svg>`;
}
