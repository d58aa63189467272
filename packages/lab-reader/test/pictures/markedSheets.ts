import type { Random } from '../layouts/random';
import { type Band, leftOf, type Run, type Sheet, widthOf } from '../sheet';

const FIRST_ROW_Y = 130;

const inBody = (sheet: Sheet) => sheet.runs.filter((run) => run.text !== '' && run.y > FIRST_ROW_Y);

function bandUnder(sheet: Sheet, run: Run, colour: Band['colour'], marginEms: number): Band {
  const size = run.size!;
  const [x, width] = [
    leftOf(sheet, run) - marginEms * size,
    widthOf(sheet, run, run.text) + 2 * marginEms * size,
  ];
  return { x, y: run.y - size, width, height: 1.35 * size, colour };
}

/** Prints the 9 of "10^9/L" small and raised. */
export function withRaisedPowers(sheet: Sheet): Sheet {
  const runs = sheet.runs.flatMap((run) => {
    let x = leftOf(sheet, run);
    return run.text.split(/\^(\d+)/).map((text, index) => {
      const raised = index % 2 === 1 && { size: 0.65 * run.size!, y: run.y - 0.35 * run.size! };
      const piece: Run = { ...run, text, x, align: 'left', ...raised };
      x += widthOf(sheet, piece, text);
      return piece;
    });
  });
  return { ...sheet, runs };
}

/** A thin rule under every line, as in a table's grid. */
export function ruled(sheet: Sheet): Sheet {
  const lines = [...new Set(inBody(sheet).map((run) => run.y))];
  const size = inBody(sheet)[0]!.size!;
  const clear = lines.filter((y) => !lines.some((other) => other > y && other < y + 1.4 * size));
  return {
    ...sheet,
    bands: clear.map((y) => ({
      x: 30,
      y: y + 0.45 * size,
      width: 535,
      height: 0.6,
      colour: [0.2, 0.2, 0.2],
    })),
  };
}

export function highlighted(sheet: Sheet, random: Random): Sheet {
  const colour = random.pick<Band['colour']>([
    [1, 0.95, 0.2],
    [1, 0.45, 0.75],
    [0.45, 0.95, 0.4],
    [1, 0.6, 0.2],
  ]);
  const strokes = inBody(sheet)
    .filter(() => random.chance(0.3))
    .map((run) => bandUnder(sheet, run, colour, random.between(-0.2, 1)));
  return { ...sheet, bands: strokes.map((band) => ({ ...band, y: band.y + random.between(-3, 3) })) };
}

/** Bold print, and some of the numbers, in white on a coloured ground. */
export function whiteOnColour(sheet: Sheet, random: Random): Sheet {
  const colour = random.pick<Band['colour']>([
    [0.8, 0.15, 0.15],
    [0.1, 0.35, 0.7],
    [0.15, 0.55, 0.3],
  ]);
  const chosen = inBody(sheet).filter(
    (run) => run.bold || (/^[<>]?[\d.,]+$/.test(run.text) && random.chance(0.5)),
  );
  return {
    ...sheet,
    runs: sheet.runs.map((run) => (chosen.includes(run) ? { ...run, colour: [1, 1, 1] } : run)),
    bands: chosen.map((run) => bandUnder(sheet, run, colour, 0.5)),
  };
}

/** Ink that grows paler towards one side of the sheet. */
export function faded(sheet: Sheet, random: Random): Sheet {
  const palest = random.pick([0, 595]);
  const runs = sheet.runs.map((run): Run => {
    const grey = 0.78 - (0.35 * Math.abs(run.x - palest)) / 595 + random.between(-0.08, 0.04);
    return { ...run, colour: [grey, grey, grey] };
  });
  return { ...sheet, runs };
}
