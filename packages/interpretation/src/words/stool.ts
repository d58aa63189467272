import { harmless, routine, soon, today, type PanelWords } from '../meaning';

export const STOOL_WORDS = {
  occultBlood: {
    about: 'This looks for blood in your stool that is too little to see.',
    negative: harmless(
      'None was found in this sample. Still mention any bleeding or lasting change in your bowels.',
    ),
    positive: soon(
      'Piles, red meat and some medicines can cause it. So can polyps and, less often, bowel cancer.',
      'A look inside the bowel is the usual next step.',
    ),
  },
  fit: {
    about: 'FIT is a bowel screening test that finds tiny traces of human blood in stool.',
    negative: harmless(
      'This sample gave no cause for concern. Still mention any bleeding or lasting change in your bowels.',
    ),
    positive: soon(
      'Most people with this result do not have cancer. Piles and polyps are more common reasons, but it does need checking.',
      'A look inside the bowel is the usual next step.',
    ),
  },
  calprotectin: {
    about: 'Calprotectin in stool shows whether the lining of your gut is inflamed.',
    low: harmless('This makes an inflamed bowel less likely.'),
    high: soon(
      'A gut infection or painkillers such as ibuprofen can raise it. So can Crohn’s disease and colitis.',
      'Mention any blood in your stool or weight loss.',
    ),
  },
  elastase: {
    about: 'Elastase in stool shows whether your pancreas makes enough enzymes to digest food.',
    low: routine(
      'The pancreas may be making too few. A watery sample can also read low.',
      'Mention any greasy stools or weight loss.',
    ),
    high: harmless('It means your pancreas makes plenty.'),
  },
  pyloriAntigen: {
    about: 'This looks in stool for H. pylori, a germ that can cause stomach ulcers.',
    negative: harmless('The germ was not found. Recent antibiotics or stomach acid medicine can hide it.'),
    positive: routine(
      'It points to a current infection. This is common, and a course of treatment mostly clears it.',
    ),
  },
  fitAmount: {
    about: 'FIT measures tiny amounts of blood in your stool.',
    low: harmless('This sample gave no cause for concern.'),
    high: soon(
      'Most people with this result do not have cancer. Piles and polyps are more common reasons, but it does need checking.',
      'A look inside the bowel is the usual next step.',
    ),
    caveat: 'Still mention any bleeding or lasting change in your bowels.',
  },
  cDifficile: {
    about: 'This looks for C. difficile, a germ that can inflame the bowel, often after antibiotics.',
    negative: harmless('It was not found in this sample.'),
    positive: today(
      'With diarrhoea, it points to a bowel infection that needs treatment.',
      'Wash your hands with soap and water, as it spreads easily.',
    ),
  },
  stoolCulture: {
    about: 'This shows whether germs that cause diarrhoea grow from your stool.',
    negative: harmless('None of the usual harmful germs grew.'),
    positive: soon(
      'Most of these infections clear by themselves, but some need treatment.',
      'Get care the same day if you see blood or can’t keep fluids down.',
    ),
  },
} satisfies PanelWords;
