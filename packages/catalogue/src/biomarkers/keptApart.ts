const SHARE_AND_COUNT = 'A percentage and a count of cells are different things, so each has its own trend.';
const FREE_AND_TOTAL = 'The free part and the total are different tests, so each has its own trend.';

/** Why results that look alike are never drawn on one line, in words for the patient. */
export const KEPT_APART_REASONS = {
  lipoproteinA:
    'Lipoprotein(a) by weight and by particle count cannot be converted: particle size differs between people.',
  dDimer: 'D-dimer in FEU and in DDU comes from different methods, with no exact conversion.',
  prolactin: 'The factor between these prolactin units depends on the laboratory’s method.',
  troponin: 'Troponin I, troponin T and their high-sensitivity tests give numbers that cannot be compared.',
  natriuretic: 'BNP and NT-proBNP are different substances, with different ranges.',
  rdw: 'RDW in percent and RDW in fL are worked out differently and cannot be converted.',
  calcium: 'Ionised calcium is only one part of total calcium, so each has its own trend.',
  prothrombin: 'Prothrombin time, its percentage and INR have no fixed conversion.',
  ckMb: 'CK-MB by weight and by activity comes from different methods, with no exact conversion.',
  vitaminD: 'Stored and active vitamin D are different substances, with different ranges.',
  neutrophils: SHARE_AND_COUNT,
  lymphocytes: SHARE_AND_COUNT,
  monocytes: SHARE_AND_COUNT,
  eosinophils: SHARE_AND_COUNT,
  basophils: SHARE_AND_COUNT,
  granulocytes: SHARE_AND_COUNT,
  immatureGranulocytes: SHARE_AND_COUNT,
  midCells: SHARE_AND_COUNT,
  bands: SHARE_AND_COUNT,
  reactiveLymphocytes: SHARE_AND_COUNT,
  reticulocytes: SHARE_AND_COUNT,
  nucleatedRedCells: SHARE_AND_COUNT,
  cd4: SHARE_AND_COUNT,
  t4: FREE_AND_TOTAL,
  t3: FREE_AND_TOTAL,
  testosterone: FREE_AND_TOTAL,
  psa: FREE_AND_TOTAL,
} as const;

export type KeptApartFamily = keyof typeof KEPT_APART_REASONS;
