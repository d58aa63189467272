import { harmless, routine, soon, type PanelWords } from '../meaning';

export const TUMOUR_MARKERS_WORDS = {
  psa: {
    about: 'PSA is a protein made by the prostate gland.',
    low: harmless('A low level is the hoped-for result.'),
    high: soon(
      'A prostate that has grown with age is the most common reason. Infection, cycling and recent sex also raise it. Less often, cancer is the cause.',
      'A repeat test is the usual first step.',
    ),
    caveat: 'If you have had prostate treatment, your own target may be stricter.',
  },
  freePsa: {
    about: 'This is the part of the prostate protein PSA that floats free in the blood.',
    low: routine('On its own, the amount says little. What counts is its share of your total PSA.'),
    high: routine(
      'It often rises when the prostate grows with age. What counts is its share of your total PSA.',
    ),
  },
  freePsaPercent: {
    about: 'This is the share of your PSA that floats free. It helps to make sense of a borderline PSA.',
    low: routine(
      'A small share matters only when total PSA is raised. Then it makes a closer look at the prostate worthwhile.',
    ),
    high: harmless('A large share leans towards harmless growth of the prostate.'),
  },
  cea: {
    about: 'CEA is a protein used mainly to follow bowel cancer after treatment.',
    low: harmless('A low level is the usual result.'),
    high: soon(
      'Smoking, gut inflammation and liver trouble can raise it, as can some cancers. On its own, it can’t show cancer.',
      'The trend says more than one result.',
    ),
    caveat: 'This test alone can’t rule out cancer.',
  },
  afp: {
    about: 'AFP is a protein made by the liver, in large amounts only before birth.',
    low: harmless('Outside pregnancy, adults are expected to have very little.'),
    high: soon(
      'It rises when the liver is inflamed or healing. In women, pregnancy raises it too. Less often, a growth is the cause.',
      'A repeat test or a scan can help explain it.',
    ),
  },
  ca125: {
    about: 'CA 125 is a protein that is used in checks of the ovaries.',
    low: harmless('A low level is the usual result.'),
    high: soon(
      'Periods, fibroids and endometriosis often raise it. Less often, ovarian cancer does. On its own, it can’t show cancer.',
      'A scan is the usual next step.',
    ),
    caveat: 'This test alone can’t rule out cancer, so mention bloating or pain that lasts.',
  },
  ca199: {
    about: 'CA 19-9 is a marker used to follow conditions of the pancreas and bile ducts.',
    low: harmless('A low level is the usual result. Some people make none at all.'),
    high: soon(
      'Gallstones, liver trouble and diabetes can raise it, as can some cancers. On its own, it can’t show cancer.',
      'The trend says more than one result.',
    ),
    caveat: 'This test alone can’t rule out cancer.',
  },
  ca153: {
    about: 'CA 15-3 is a marker used mainly to follow breast cancer during treatment.',
    low: harmless('A low level is the usual result.'),
    high: soon(
      'Harmless breast and liver conditions can raise it, as can some cancers. On its own, it can’t show cancer.',
      'The trend says more than one result.',
    ),
    caveat: 'This test alone can’t rule out cancer.',
  },
  beta2Microglobulin: {
    about: 'This is a small protein that immune cells shed and your kidneys clear.',
    low: harmless('A low level is not a concern.'),
    high: routine(
      'Slow kidneys, infection and inflammation raise it. So do some blood conditions.',
      'It needs to be read with your kidney results.',
    ),
  },
} satisfies PanelWords;
