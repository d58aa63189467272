import { definePanel } from '../entry';

export const PANCREAS = definePanel({
  title: 'Pancreas',
  specimen: 'blood',
  entries: [
    {
      id: 'amylase',
      code: '1798-8',
      loincName: 'Amylase [Enzymatic activity/volume] in Serum or Plasma',
      name: 'Amylase',
      aliases: ['Alpha-amylase', 'Alfa amilasi', 'Amylasémie'],
      unit: 'U/L',
      otherUnits: { 'µkat/L': 60 },
      plausible: [1, 15000],
    },
    {
      id: 'pancreaticAmylase',
      code: '1805-1',
      loincName: 'Amylase.pancreatic [Enzymatic activity/volume] in Serum or Plasma',
      name: 'Pancreatic amylase',
      aliases: ['Pankreas-Amylase', 'Amylase pancréatique'],
      unit: 'U/L',
      otherUnits: { 'µkat/L': 60 },
      plausible: [0, 10000],
    },
    {
      id: 'lipase',
      code: '3040-3',
      loincName: 'Lipase [Enzymatic activity/volume] in Serum or Plasma',
      name: 'Lipase',
      aliases: ['Lipasa', 'Lipasémie'],
      unit: 'U/L',
      otherUnits: { 'µkat/L': 60 },
      plausible: [1, 30000],
    },
  ],
});
