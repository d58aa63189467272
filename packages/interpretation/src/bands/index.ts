import type { Bands } from '../rules';
import { BLOOD_BANDS } from './blood';
import { HORMONE_BANDS } from './hormones';
import { MEDICINE_BANDS } from './medicines';
import { ORGAN_BANDS } from './organs';
import { SALT_BANDS } from './salts';

export const BANDS: Bands = {
  ...BLOOD_BANDS,
  ...SALT_BANDS,
  ...ORGAN_BANDS,
  ...HORMONE_BANDS,
  ...MEDICINE_BANDS,
};
