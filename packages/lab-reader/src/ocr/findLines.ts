import { median, sum } from 'd3-array';

import type { Box } from '../pages/page';
import { grow, isWithin, union } from './frame';
import { cut, type Grey, levelAt } from './grey';
import { inkMap, negative } from './inkMap';
import { findPatches } from './patches';
import { INK_SHARE, measureLine, type PrintedLine, strengthIn } from './printedLine';
import { eraseBadges, findStrays, type InkedPage, inOneRow, isSwollen } from './strays';

export interface FoundLine extends PrintedLine {
  /** False where the detector saw no text, and on dark ground, whose grain it often takes for text. */
  readonly likely: boolean;
}

const JOIN_EMS = 0.75;

/** Print covers less of its box than the ground does, so the usual level lies nearer the ground's. */
function isLightOnDark(page: Grey, box: Box): boolean {
  const { data } = cut(
    page,
    grow(box, (box.width < 2 * box.height ? 0.6 : 0.2) * box.height, 0.1 * box.height),
  );
  const usual = levelAt(data, 0.5);
  return levelAt(data, 0.98) - usual > 1.3 * (usual - levelAt(data, 0.02));
}

/** For a heading in white on a dark band, or the reverse. */
function measureReversed(page: Grey, box: Box): PrintedLine | null {
  const part = cut(page, grow(box, 2 * box.height, box.height));
  const line = measureLine(inkMap(negative(part), box.height), {
    ...box,
    x: box.x - part.x,
    y: box.y - part.y,
  });
  const onPage = <T extends Box>(inner: T): T => ({ ...inner, x: inner.x + part.x, y: inner.y + part.y });
  return line && { ...onPage(line), ink: onPage(line.ink), glyphs: line.glyphs.map(onPage) };
}

/** The detector marks a lone character with a mere dot. */
function fullHeight(box: Box, em: number): Box {
  return box.width < 2 * em && box.height < 0.9 * em ? grow(box, 0.1 * em, (0.9 * em - box.height) / 2) : box;
}

/** Gathers pieces that follow closely on one another in a row. */
function gather<Piece extends Box>(pieces: readonly Piece[], em: number): Piece[][] {
  const groups: Piece[][] = [];
  for (const piece of pieces.toSorted((a, b) => a.x - b.x)) {
    const leadsTo = (other: Piece): boolean =>
      piece.x - other.x - other.width < JOIN_EMS * em && inOneRow(other, piece, em);
    const group = groups.find((members) => members.some(leadsTo));
    if (group) group.push(piece);
    else groups.push([piece]);
  }
  return groups;
}

function joinGroup(ink: Grey, group: readonly (PrintedLine | Box)[]): PrintedLine | null {
  const widest = group.reduce((a, b) => (b.width > a.width ? b : a));
  if (group.length === 1 && 'ink' in widest) return widest;
  return measureLine(ink, { ...union(group), y: widest.y, height: widest.height });
}

/** Turns the detector's rough boxes on a straightened page into measured lines, and adds what it missed. */
export function findLines(straight: Grey, boxes: readonly Box[]): { lines: FoundLine[]; inked?: InkedPage } {
  const light = new Set(boxes.filter((box) => isLightOnDark(straight, box)));
  const darkMode = sum(light, (box) => box.width) > sum(boxes, (box) => box.width) / 2;
  const page = darkMode ? negative(straight) : straight;
  const usual = boxes.filter((box) => light.has(box) === darkMode);
  const em = median(usual, (box) => box.height);
  if (em === undefined) return { lines: [] };

  const ink = inkMap(page, em);
  const strength = median(usual, (box) => strengthIn(ink, box)) ?? 255;
  const patches = [...findPatches(ink, INK_SHARE * strength)];
  const inked = { ink, em, strength, patches };
  eraseBadges(inked);
  const swollen = usual.filter((box) => isSwollen(box, inked));
  const lines = usual
    .filter((box) => !swollen.includes(box))
    .flatMap((box) => measureLine(ink, fullHeight(box, em)) ?? []);
  const reversed = boxes
    .filter((box) => light.has(box) !== darkMode)
    .flatMap((box) => measureReversed(page, box) ?? []);

  const strays = findStrays(inked, [...lines, ...reversed], swollen);
  const joined = gather([...lines, ...strays], em).flatMap((group) => {
    const line = joinGroup(ink, group);
    return line
      ? [{ ...line, likely: group.some((piece) => 'ink' in piece || isWithin(swollen, piece)) }]
      : [];
  });
  return { lines: [...joined, ...reversed.map((line) => ({ ...line, likely: false }))], inked };
}
