import { harmless, routine, soon, type PanelWords } from '../meaning';

export const PLATELETS_WORDS = {
  platelets: {
    about: 'Platelets are tiny cells that plug a cut to stop it bleeding.',
    low: soon(
      'Viruses, some medicines, alcohol and liver trouble can lower them. At times they just clump in the tube.',
      'Get care the same day if you bruise or bleed for no clear reason.',
    ),
    high: routine(
      'They often rise for a while with infection, inflammation, a lack of iron, or after surgery.',
      'A repeat count in a few weeks shows if it lasts.',
    ),
  },
  mpv: {
    about: 'MPV is the average size of your platelets, the cells that help blood to clot.',
    low: harmless('On its own, small platelet size rarely matters. The platelet count says more.'),
    high: harmless(
      'Large platelets are mostly young ones, and they also swell in the tube. The platelet count says more.',
    ),
  },
  pdw: {
    about: 'PDW shows how much your platelets differ in size.',
    low: harmless('It means your platelets are even in size, which is harmless.'),
    high: harmless('A mix of young and old platelets is the usual reason. On its own, it rarely matters.'),
  },
  plateletcrit: {
    about: 'Plateletcrit is the share of your blood that is platelets.',
    low: harmless(
      'It follows from having fewer or smaller platelets. The platelet count is the result to go by.',
    ),
    high: harmless(
      'It follows from having more or larger platelets. The platelet count is the result to go by.',
    ),
  },
  jak2: {
    about: 'This looks for a gene change that makes the marrow turn out too many cells.',
    negative: harmless('This change was not found, though there are rarer ones.'),
    positive: soon(
      'It is seen in slow marrow conditions that make clots more likely. It is not inherited.',
      'A blood specialist is asked.',
    ),
  },
} satisfies PanelWords;
