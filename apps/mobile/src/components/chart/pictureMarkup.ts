import { html, type Markup } from '@/core/markup';

import { themes } from '../theme';
import { type Drawing, pathLook, type Shape, textLook } from './shapes';

function attributes(look: object): Markup[] {
  return Object.entries(look)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => html` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
}

function shapeMarkup(shape: Shape): Markup {
  if ('d' in shape) return html`<path ${attributes(pathLook(shape, themes.light))} />`;
  const look = { ...textLook(shape, themes.light), fontWeight: shape.bold ? 700 : undefined };
  return html`<text ${attributes(look)}>${shape.text}</text>`;
}

/** The drawing as SVG for a printed page, where it takes the width that it is given. */
export function pictureMarkup({ width, height, fontSize, shapes }: Drawing): Markup {
  const look = { fontSize, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return html`<svg viewBox="0 0 ${width} ${height}" ${attributes(look)}>${shapes.map(shapeMarkup)}</svg>`;
}
