import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';

import { formatQuantity, quantityInput, setDisplay, typedQuantity } from '.';

afterEach(() => setDisplay({}));

test.each([
  ['weight', 'kg', 72.4, '72.4 kg'],
  ['weight', 'lb', 72.4, '159.6 lb'],
  ['weight', 'st', 72.4, '11 st 5.6 lb'],
  ['weight', 'st', 76.2, '12 st 0 lb'],
  ['weight', 'st', 2, '4.4 lb'],
  ['height', 'ft', 182.5, '6 ft 0 in'],
  ['temperature', '°F', 37, '98.6 °F'],
  ['glucose', 'mg/dL', 5, '90 mg/dL'],
] as const)('a %s in %s shows %d as "%s"', (quantity, unit, stored, text) => {
  setDisplay({ [`${quantity}Unit`]: unit });
  expect(formatQuantity(quantity, stored)).toBe(text);
});

test.each([
  ['weight', 'kg', 100],
  ['weight', 'lb', 100],
  ['temperature', '°C', 100],
  ['temperature', '°F', 100],
  ['glucose', 'mmol/L', 100],
  ['glucose', 'mg/dL', 10],
] as const)('a %s typed in %s reads back the same, with either decimal mark', (quantity, unit, steps) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 90_000 }), fc.constantFrom('.', ','), (count, decimalMark) => {
      setDisplay({ [`${quantity}Unit`]: unit, decimalMark });
      const typed = String(count / steps).replace('.', decimalMark);
      const stored = typedQuantity.parse({ unit, parts: [typed, ''], opened: null });
      expect(formatQuantity(quantity, JSON.parse(JSON.stringify(stored)))).toBe(`${typed} ${unit}`);
    }),
    { seed: 20 },
  );
});

test('stone and pounds, and feet and inches, read back as typed', () => {
  setDisplay({ weightUnit: 'st', heightUnit: 'ft' });
  const weight = typedQuantity.parse({ unit: 'st', parts: ['11', '6,5'], opened: null });
  const height = typedQuantity.parse({ unit: 'ft', parts: ['5', ''], opened: null });
  expect(quantityInput('weight', weight).parts).toEqual(['11', '6.5']);
  expect(height).toBe(152.4);
});

test('a field that was left alone keeps its value, though it was shown rounded', () => {
  setDisplay({ weightUnit: 'lb' });
  expect([72.4, null].map((kg) => typedQuantity.parse(quantityInput('weight', kg)))).toEqual([72.4, null]);
});

test('a field keeps its unit when the setting changes while it is open', () => {
  const field = quantityInput('weight', null);
  setDisplay({ weightUnit: 'lb' });
  expect(typedQuantity.parse({ ...field, parts: ['80', ''] })).toBe(80);
});

test('text that is no number is refused', () => {
  const { error } = typedQuantity.safeParse({ unit: 'st', parts: ['11', 'six'], opened: null });
  expect(error?.issues).toMatchObject([{ message: 'Enter a number, like 72.4.' }]);
});
