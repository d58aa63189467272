import fc from 'fast-check';
import { expect, it } from 'vitest';

import { KeyWrapper } from './accountCipher';

const wrapper = new KeyWrapper(Buffer.alloc(32, 7));
const wrapped = wrapper.wrapNew('ann');
const cipher = wrapper.unwrap('ann', wrapped);

it('gives back any value, and refuses it once a byte has changed', () => {
  fc.assert(
    fc.property(fc.uint8Array(), fc.nat(), (plain, place) => {
      const sealed = cipher.seal('notes', plain);
      expect(cipher.open('notes', sealed)).toEqual(Buffer.from(plain));
      sealed.writeUInt8(sealed.readUInt8(place % sealed.length) ^ 1, place % sealed.length);
      expect(() => cipher.open('notes', sealed)).toThrow();
    }),
    { seed: 1 },
  );
});

it("opens a value under no other label and no other account's key", () => {
  const sealed = cipher.sealJson('notes', 'Slept well');
  expect(() => cipher.open('goals', sealed)).toThrow();
  expect(() => wrapper.unwrap('bob', wrapper.wrapNew('bob')).open('notes', sealed)).toThrow();
  expect(() => wrapper.unwrap('bob', wrapped)).toThrow();
});
