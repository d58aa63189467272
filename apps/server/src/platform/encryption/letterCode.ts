import { randomInt } from 'node:crypto';

import { LETTER_CODE_LENGTH, typedCodeSchema } from '@steadwell/domain/api';

import { hashOfToken } from './keys';

/** Without vowels a code spells no word, and has no I or O to be taken for a digit. */
const LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';

/** A secret of 69 bits that a person can type, such as BKTD-XMNP-QRCV-HWZG. */
export function newLetterCode(): string {
  const letters = Array.from({ length: LETTER_CODE_LENGTH }, () => LETTERS[randomInt(LETTERS.length)]);
  return letters.join('').replace(/.{4}(?!$)/g, '$&-');
}

export function hashOfLetterCode(code: string): string {
  return hashOfToken(typedCodeSchema.parse(code));
}
