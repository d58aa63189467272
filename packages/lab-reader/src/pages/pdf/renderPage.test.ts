import { drawObject, PDFDocument } from 'pdf-lib';
import { expect, it } from 'vitest';

import { renderPage } from './renderPage';

/** A line of text, under a form that holds these operators. */
async function drawnUnder(operators: string, group?: object) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const page = pdf.addPage([200, 100]);
  page.drawText('LDL 3.1', { x: 20, y: 40 });
  const Domain = [0, 200, 0, 100];
  const colours = context.stream('{ pop pop 1 1 1 }', { FunctionType: 4, Domain, Range: [0, 1, 0, 1, 0, 1] });
  const Shading = { ShadingType: 1, ColorSpace: 'DeviceRGB', Domain, Function: context.register(colours) };
  const form = context.stream(operators, {
    Subtype: 'Form',
    BBox: [0, 0, 200, 100],
    Group: group,
    Resources: { Shading: { S: Shading }, Pattern: { P: { PatternType: 2, Shading } } },
  });
  page.pushOperators(drawObject(page.node.newXObject('Form', context.register(form))));
  return Buffer.from((await renderPage(await pdf.save(), 1, 0, 0.02)).data);
}

it.each([
  ['on its own', '/S sh', undefined],
  ['as a fill', '/Pattern cs /P scn 0 0 200 100 re f', undefined],
  ['in a group', '/Pattern cs /P scn 0 0 200 100 re f', { S: 'Transparency', I: true }],
])('leaves out a shading that pdf.js can’t draw, %s', async (_how, operators, group) => {
  const plain = await drawnUnder('');
  expect(plain.includes(0)).toBe(true);
  expect((await drawnUnder(operators, group)).equals(plain)).toBe(true);
});
