import { harmless, routine, soon, type PanelWords } from '../meaning';

export const WHITE_CELLS_WORDS = {
  whiteCells: {
    about: 'White blood cells are your body’s defence. This is the count of all types together.',
    low: soon(
      'A recent virus is a common reason, and some medicines lower it. Some healthy people always have a low count.',
      'A repeat count shows if it recovers. Get care the same day if you have a fever.',
    ),
    high: routine(
      'The count often rises with an infection, stress, smoking or steroid medicine.',
      'A repeat count once you are well shows if it has settled.',
    ),
  },
  neutrophilsPercent: {
    about: 'This is the share of your white cells that are neutrophils, the type that fights bacteria.',
    low: routine(
      'The share often dips during or after a virus, as other white cells take over.',
      'The actual count matters more than the share.',
    ),
    high: routine(
      'The share grows with an infection, stress, hard exercise or steroid medicine.',
      'The actual count matters more than the share.',
    ),
  },
  neutrophils: {
    about: 'Neutrophils are the white cells that act first against bacteria.',
    low: soon(
      'Viruses and some medicines can lower them. Many healthy people with African or Middle Eastern roots have a low count.',
      'Get care the same day if you have a fever.',
    ),
    high: routine(
      'They rise with infection, injury, stress, smoking and steroid medicine.',
      'A repeat count once you are well shows if they have settled.',
    ),
  },
  lymphocytesPercent: {
    about: 'This is the share of your white cells that are lymphocytes, the type that fights viruses.',
    low: routine(
      'The share shrinks when other white cells multiply, as with stress or an infection.',
      'The actual count matters more than the share.',
    ),
    high: routine(
      'A recent virus is the most common reason.',
      'The actual count matters more than the share.',
    ),
  },
  lymphocytes: {
    about: 'Lymphocytes are white cells that fight viruses and remember past infections.',
    low: routine(
      'They often dip for a while after an illness, with stress, or with steroid medicine.',
      'A repeat count shows if they recover.',
    ),
    high: routine(
      'A virus is the usual reason, and smoking can add to it. A count that stays high for months needs a closer look.',
      'Ask about a repeat count in a few weeks.',
    ),
  },
  monocytesPercent: {
    about: 'This is the share of your white cells that are monocytes, the type that clears away germs.',
    low: harmless('On its own, a small share rarely means anything.'),
    high: routine(
      'The share often grows while you get over an infection.',
      'The actual count matters more than the share.',
    ),
  },
  monocytes: {
    about: 'Monocytes are white cells that clear away germs and worn-out cells.',
    low: harmless('On its own, a low count rarely means anything.'),
    high: routine(
      'They often rise while you get over an infection, or with long-term inflammation.',
      'A repeat count in a few weeks shows if they have settled.',
    ),
  },
  eosinophilsPercent: {
    about: 'This is the share of your white cells that are eosinophils, the type active in allergies.',
    low: harmless('Healthy people often have very few.'),
    high: routine(
      'Hay fever, asthma and eczema are common reasons.',
      'The actual count matters more than the share.',
    ),
  },
  eosinophils: {
    about: 'Eosinophils are white cells that react to allergies and parasites.',
    low: harmless('Healthy people often have few or none.'),
    high: routine(
      'Allergies, asthma and eczema are the usual reasons. A new medicine or a parasite can also raise them.',
      'Mention any rash, new medicine or recent travel.',
    ),
  },
  basophilsPercent: {
    about: 'This is the share of your white cells that are basophils, the rarest type.',
    low: harmless('It is common for a sample to show none at all.'),
    high: routine(
      'There are so few that the share jumps about by chance. Allergies can also raise it.',
      'The actual count matters more than the share.',
    ),
  },
  basophils: {
    about: 'Basophils are rare white cells that take part in allergic reactions.',
    low: harmless('Healthy people often have too few to count.'),
    high: routine(
      'They can rise with allergies, inflammation or a slow thyroid. Rarely, the marrow makes too many.',
      'A repeat count shows if it lasts.',
    ),
  },
  immatureGranulocytesPercent: {
    about: 'This is the share of your white cells that left the marrow before they were fully grown.',
    low: harmless('Few or none is what is expected.'),
    high: routine(
      'A few more often show during an infection, or with steroid medicine.',
      'A repeat count once you are well shows if they have gone.',
    ),
  },
  immatureGranulocytes: {
    about: 'This counts young white cells that the marrow has sent out early.',
    low: harmless('Healthy blood holds few or none.'),
    high: routine(
      'The marrow sends them out during infection or inflammation, and with steroid medicine.',
      'A repeat count once you are well shows if they have gone.',
    ),
  },
} satisfies PanelWords;
