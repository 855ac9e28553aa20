import type { Palette } from '../tokens';
import type { Label, Outline } from './scene';

interface PathAttributes {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  transform?: string;
}

interface TextAttributes {
  x: number;
  y: number;
  fill: string;
  fontSize: number;
  textAnchor: Label['anchor'];
}

export const ROUND_STROKES = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function pathAttributes(outline: Outline, palette: Palette): PathAttributes {
  return {
    d: outline.d,
    fill: outline.fill ? palette[outline.fill] : 'none',
    stroke: outline.stroke && palette[outline.stroke],
    strokeWidth: outline.width,
    strokeDasharray: outline.dash,
    opacity: outline.opacity,
    transform: outline.at && `translate(${outline.at.join(' ')})`,
  };
}

export function textAttributes(label: Label, palette: Palette): TextAttributes {
  return {
    x: Math.round(label.x),
    y: Math.round(label.y),
    fill: palette[label.ink],
    fontSize: label.size,
    textAnchor: label.anchor,
  };
}
