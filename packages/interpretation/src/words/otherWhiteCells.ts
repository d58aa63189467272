import { harmless, routine, soon, today, type PanelWords } from '../meaning';

export const OTHER_WHITE_CELLS_WORDS = {
  granulocytesPercent: {
    about:
      'This is the share of your white cells that are granulocytes, a group that mainly fights bacteria.',
    low: routine(
      'The share often dips during or after a virus.',
      'The actual count matters more than the share.',
    ),
    high: routine(
      'An infection, stress or steroid medicine can raise it.',
      'The actual count matters more than the share.',
    ),
  },
  granulocytes: {
    about: 'Granulocytes are a group of white cells that mainly fight bacteria.',
    low: soon('Viruses and some medicines can lower them.', 'Get care the same day if you have a fever.'),
    high: routine(
      'They rise with infection, stress, smoking and steroid medicine.',
      'A fuller count can show which type has risen.',
    ),
  },
  midCellsPercent: {
    about: 'This is the share of several less common white cells, which the machine counts as one group.',
    low: harmless('On its own, a small share says very little.'),
    high: routine(
      'Allergies or a recent infection are the usual reasons.',
      'A fuller count can show which type it is.',
    ),
  },
  midCells: {
    about: 'This counts several less common types of white cell as one group.',
    low: harmless('Healthy people can have very few of these cells.'),
    high: routine(
      'They can rise with allergies, or while you get over an infection.',
      'A fuller count can show which type it is.',
    ),
  },
  bandsPercent: {
    about: 'This is the share of your white cells that are bands, or nearly grown neutrophils.',
    low: harmless('Healthy blood often shows none.'),
    high: soon(
      'More of them appear when the body is fighting an infection or healing an injury.',
      'Get care the same day if you have a fever.',
    ),
  },
  bands: {
    about: 'Bands are young neutrophils, the white cells that fight bacteria.',
    low: harmless('Few or none is usual when you are well.'),
    high: soon(
      'The marrow sends out extra when it is needed fast, most often for an infection.',
      'Get care the same day if you have a fever.',
    ),
  },
  reactiveLymphocytesPercent: {
    about: 'This is the share of your white cells that are lymphocytes busy with a germ.',
    low: harmless('Few or none is usual when you are well.'),
    high: routine(
      'A virus, such as glandular fever, is the usual reason.',
      'A repeat count in a few weeks shows if they have gone.',
    ),
  },
  reactiveLymphocytes: {
    about: 'This counts lymphocytes that have changed shape to fight a germ.',
    low: harmless('Healthy blood holds few or none.'),
    high: routine(
      'They most often appear with a virus, and at times with a new medicine.',
      'A repeat count in a few weeks shows if they have gone.',
    ),
  },
  metamyelocytes: {
    about: 'Metamyelocytes are young white cells that mostly stay in the marrow.',
    low: harmless('None are expected in the blood.'),
    high: soon(
      'A few can spill out during an infection or with steroid medicine. If they stay, the marrow needs a closer look.',
      'Ask about a repeat count.',
    ),
  },
  myelocytes: {
    about: 'Myelocytes are half-grown white cells that belong in the marrow.',
    low: harmless('None are expected in the blood.'),
    high: soon(
      'They can appear with a strong infection or while the marrow recovers. At times they point to a marrow condition.',
      'Ask about a look at your blood under a microscope.',
    ),
  },
  promyelocytes: {
    about: 'Promyelocytes are very young white cells that belong in the marrow.',
    low: harmless('None are expected in the blood.'),
    high: today(
      'They can appear with a severe infection, with some medicines, or with a marrow condition that needs quick care.',
    ),
  },
  blasts: {
    about: 'Blasts are the youngest blood cells. They belong in the marrow.',
    low: harmless('None are expected in the blood.'),
    high: today(
      'They can appear when the marrow is under great strain, or with a marrow condition that needs quick care.',
    ),
  },
  largeUnstainedCells: {
    about: 'This is the share of large white cells that the machine could not sort into a type.',
    low: harmless('It means nearly all of your cells were easy to sort.'),
    high: routine(
      'They are most often lymphocytes reacting to a virus.',
      'A look under a microscope can show what they are.',
    ),
  },
  schistocytes: {
    about: 'This notes whether broken red cells were seen under a microscope.',
    negative: harmless('Finding none is the usual result.'),
    positive: today('Red cells can be torn by tiny clots in small blood vessels, or by a heart valve.'),
  },
  blastCount: {
    about: 'This counts the youngest blood cells, which belong in the marrow.',
    low: harmless('None are expected in the blood.'),
    high: today('They can appear with a marrow condition that needs quick care.'),
  },
  auerRods: {
    about: 'These are tiny rods that can be seen inside very young white cells.',
    negative: harmless('Having none is the usual result.'),
    positive: today('They are seen in serious conditions of the bone marrow.'),
  },
  bloodFilm: {
    about: 'This is how your blood cells look under a microscope.',
    negative: harmless('Nothing unusual was seen.'),
    positive: routine('What was seen needs to be read with your blood count.'),
  },
} satisfies PanelWords;
