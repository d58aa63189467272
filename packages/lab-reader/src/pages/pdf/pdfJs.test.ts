import { expect, it } from 'vitest';

import './pdfJs';

it('leaves the process its own push, parse and stringify', () => {
  // A polyfill prints as native code, but only a built-in has no prototype.
  for (const builtIn of [Array.prototype.push, JSON.parse, JSON.stringify])
    expect(Object.hasOwn(builtIn, 'prototype'), builtIn.name).toBe(false);
});
