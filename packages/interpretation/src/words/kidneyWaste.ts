import { harmless, routine, soon, type PanelWords } from '../meaning';

export const KIDNEY_WASTE_WORDS = {
  urea: {
    about: 'Urea is a waste made when your body uses protein. Your kidneys clear it.',
    low: harmless('Eating little protein or drinking a lot is the usual reason. It is rarely a problem.'),
    high: routine(
      'Drinking too little or eating a lot of protein often raises it. It also rises when the kidneys filter more slowly.',
      'It is best read with your creatinine.',
    ),
  },
  bun: {
    about: 'BUN measures a waste left over from protein, which your kidneys clear.',
    low: harmless(
      'A diet light in protein, or plenty of water, is the usual reason. It is rarely a problem.',
    ),
    high: routine(
      'Being short of fluid or eating a lot of protein often raises it. It also rises when the kidneys filter more slowly.',
      'It is best read with your creatinine.',
    ),
  },
  bunCreatinineRatio: {
    about: 'This compares two wastes that your kidneys clear. It hints at how well hydrated you were.',
    low: harmless('Eating little protein or having large muscles can lower it. On its own, it says little.'),
    high: routine(
      'Being short of fluid is the most common reason. A lot of protein, or bleeding in the gut, can also raise it.',
      'Get care the same day if your stools are black.',
    ),
  },
  uricAcid: {
    about: 'Uric acid is a waste from your own cells and from foods such as meat and seafood.',
    low: harmless('This is rarely a problem, and is expected with gout medicine.'),
    high: routine(
      'Family traits, beer, sweet drinks, extra weight and water tablets can raise it. It makes gout and kidney stones more likely, though most people get neither.',
      'Mention any hot, swollen joint.',
    ),
  },
  cystatinC: {
    about: 'Cystatin C is a small protein that your kidneys filter out of the blood.',
    low: harmless('It mostly means your kidneys clear it well.'),
    high: soon(
      'It rises when the kidneys filter more slowly. Steroids, smoking and a fast thyroid can also raise it.',
      'Ask what it means for your filtering rate.',
    ),
  },
  creatinineClearance: {
    about: 'This uses a timed urine sample to measure how fast your kidneys clean your blood.',
    low: routine(
      'Missing some urine during the collection is a common reason. It can also mean the kidneys filter more slowly.',
      'Say so if any urine was missed.',
    ),
    high: routine('Collecting for too long, a lot of meat, or high blood sugar can raise it.'),
  },
  cockcroftGault: {
    about: 'This estimates kidney filtering from your creatinine, age and weight.',
    low: routine(
      'It falls with age and low body weight, and when the kidneys slow.',
      'Ask whether your medicines still suit your kidneys.',
    ),
    high: harmless('This formula reads high in heavier or younger people, which is rarely a concern.'),
  },
} satisfies PanelWords;
