import { describe, expect, it } from 'vitest';

import { typed } from '../../test/typed';
import { findResults } from '../results/findResults';
import { cellsOfResults } from './cells';
import { judgeName } from './judgeName';
import { judgeNumber } from './judgeNumber';
import { judgeUnit } from './judgeUnit';

const JUDGES = { name: judgeName, value: judgeNumber, range: judgeNumber, unit: judgeUnit };

/** What the network weighed, letter by letter: "[tl]" is a t that could be an l, and "_" is nothing. */
function stepsOf(seen: string) {
  return seen.match(/\[.+?\]|./g)!.flatMap((letters) => {
    const [first, second] = [...letters.replace(/^\[|\]$/g, '')].map((letter) => letter.replace('_', ''));
    return [
      second === undefined
        ? [[first, 1]]
        : [
            [first, 0.8],
            [second, 0.2],
          ],
      [['', 1]],
    ];
  });
}

function judge(holds: keyof typeof JUDGES, row: string, seen: string) {
  const findings = findResults(typed(`Chloride   101   mmol/L   98-107\n${row}`, 'ocr'));
  const result = findings.results[1];
  const tokens =
    cellsOfResults(findings).find((cell) => cell.holds === holds && cell.result === result)?.tokens ?? [];
  const cell = { holds, result, tokens: tokens.map((token) => ({ ...token, confidence: 0.5 })) };
  return JUDGES[holds]([stepsOf(seen)], cell, { before: '', after: '' });
}

describe('a unit', () => {
  it.each([
    ['Glucose   90   ?   70-99', 'mg/d[tl]', 'mg/dl'],
    ['Glucose   90   ?   70-99', 'mg/d[_L]', 'mg/dL'],
    ['WBC   6.1   ?   4.0-11.0', 'x10%/L', 'x10^9/L'],
    ['WBC   6.1   ?   4.0-11.0', '10°/L', '10^9/L'],
    ['Platelets   250   ?   150-400', '10%/uL', '10^3/µL'],
    ['Platelets   250   ?   150-400', '103/[pµ]L', '10^3/µL'],
    ['Platelets   250000   ?   150000-400000', '/mm?', '/mm3'],
    ['Hemoglobin   14   ?   12-16', '[9g]/dL', 'g/dL'],
    ['Hemoglobin   14   ?   12-16', 'gm/dl', 'gm/dl'],
    ['ALT   20   ?   0-41', 'U[_/]L', 'U/L'],
    ['Hematocrit   40   ?   36-46', '[9_]%', '%'],
  ])('in "%s" that was seen as %s is %s', (row, seen, text) => {
    expect(judge('unit', row, seen)).toMatchObject({ text, isInferred: false });
  });

  it.each([
    ['Creatinine   80   ?   60-110', '[pµ]mol/L', 'µmol/L'],
    ['Iron   80   ?   60-170', '[pµ]g/dL', 'µg/dL'],
    ['Ferritin   80   ?   30-400', '[_µ]g/L', 'µg/L'],
    ['Platelets   250   ?   150-400', 'K/[_µ]L', 'K/µL'],
    ['RBC   4.5   ?   4.0-5.2', 'x10[_1][_2]/L', 'x10^12/L'],
  ])('in "%s" that was seen as %s is taken for %s', (row, seen, text) => {
    expect(judge('unit', row, seen)).toMatchObject({ text });
  });

  it('is marked where its letters spell another, or leave a choice among the units of its test', () => {
    expect(judge('unit', 'Creatinine   80   ?   60-110', '[pµ]mol/L')).toMatchObject({ isInferred: true });
    expect(judge('unit', 'CRP   2   ?   0-5', 'mg/[_d]L')).toMatchObject({ isInferred: true });
  });

  it('keeps a clear prefix that does not fit the test', () => {
    expect(judge('unit', 'Ferritin   80   ?   30-400', 'mg/L')).toMatchObject({ text: 'mg/L' });
    expect(judge('unit', 'Sodium   140   ?   135-145', 'nmol/L')).toMatchObject({ text: 'nmol/L' });
  });

  it.each(['Normal', 'High', 'Final', 'H'])('is not made of "%s"', (seen) => {
    expect(judge('unit', 'Hematocrit   40   ?   36-46', seen)).toBeNull();
  });
});

describe('a number', () => {
  const POTASSIUM = 'Potassium   42   mmol/L   3.5-5.1';

  it('is read where a letter was likelier, and marked', () => {
    const verdict = judge('value', POTASSIUM, '[n5]');
    expect(verdict.text).toBe('5');
    expect(verdict.confidence).toBeLessThan(0.87);
  });

  it('gets a point that the network half saw only with a mark that nothing clears, and no other', () => {
    expect(judge('value', POTASSIUM, '4[_.]2')).toEqual({ text: '4.2', confidence: 0.35 });
    expect(judge('value', POTASSIUM, '42')).toMatchObject({ text: '42' });
  });

  it('has no digit moved toward what is usual', () => {
    expect(judge('value', POTASSIUM, '[94].2')).toMatchObject({ text: '9.2', rivals: ['4.2', '42'] });
  });

  it('is not made of a word', () => {
    expect(judge('value', POTASSIUM, 'Negative')).toBeNull();
  });

  it('in a range gets its lost point back only with a mark', () => {
    expect(judge('range', 'MPV   9   fL   7.5-1', '7.5-11[_.]5')).toMatchObject({
      text: '7.5-11.5',
      confidence: 0.35,
    });
  });
});

describe('a name', () => {
  it('becomes the known one that its letters allow', () => {
    expect(judge('name', 'Neutrophib   50   %   40-70', 'Neutrophi[bl]s')).toMatchObject({
      text: 'Neutrophils',
      isInferred: false,
    });
  });

  it('is marked where one letter of an abbreviation decides', () => {
    expect(judge('name', 'MOV   80   fL   75-95', 'M[OC]V')).toMatchObject({ text: 'MCV', isInferred: true });
  });

  it('stays unknown where its letters are clear', () => {
    expect(judge('name', 'MQV   80   fL   75-95', 'MQV')).toMatchObject({ text: 'MQV' });
  });
});
