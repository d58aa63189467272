import { harmless, routine, soon, type PanelWords } from '../meaning';

export const URINE_STRIP_WORDS = {
  urineColour: {
    about: 'The colour of urine mostly shows how much you have had to drink.',
    negative: harmless('Any shade from pale straw to amber is usual.'),
    positive: routine(
      'Foods, vitamins and medicines can all tint it. Red or brown can also come from blood or bile.',
      'Get it checked if it stays red or brown.',
    ),
  },
  urineAppearance: {
    about: 'This notes whether your urine looked clear or cloudy.',
    negative: harmless('Clear urine is the usual finding.'),
    positive: routine(
      'Harmless crystals often cloud a sample as it cools. An infection can too.',
      'Mention any burning, or needing to go often.',
    ),
  },
  urineDensity: {
    about: 'This shows how concentrated your urine was.',
    low: harmless('Thin urine mostly means you had plenty to drink before the test.'),
    high: routine(
      'Strong urine mostly means you had little to drink. Sugar or protein in it can add to this.',
    ),
  },
  urinePh: {
    about: 'This shows how acid your urine was. It changes with what you eat.',
    low: harmless('More acid urine is common after fasting or a lot of meat.'),
    high: routine(
      'A plant-rich diet or a sample that stood a while makes it less acid. So do some urine infections.',
      'Mention any burning or past kidney stones.',
    ),
  },
  urineProteinStrip: {
    about: 'This strip test looks for protein, which healthy kidneys keep in the blood.',
    negative: harmless('Finding none is the usual result.'),
    positive: routine(
      'Exercise, fever, strong urine or an infection can cause a little. If it stays, the kidneys may be leaking.',
      'A repeat test on a morning sample tells more.',
    ),
  },
  urineGlucoseStrip: {
    about: 'This strip test looks for sugar in your urine.',
    negative: harmless('Finding none is the usual result.'),
    positive: soon(
      'Sugar spills into urine when blood sugar is high. Some diabetes, heart and kidney medicines do this on purpose.',
      'A blood sugar test can explain it.',
    ),
  },
  urineKetones: {
    about: 'Ketones show in urine when your body burns fat for fuel.',
    negative: harmless('Finding none is usual when you eat regular meals.'),
    positive: routine(
      'Fasting, being sick or a diet with few carbs is the usual reason. With diabetes, they can be a warning sign.',
      'Get care at once if you have diabetes and feel unwell.',
    ),
  },
  urineBlood: {
    about: 'This looks for traces of blood in your urine, too small to see.',
    negative: harmless('Finding none is the usual result.'),
    positive: soon(
      'Hard exercise, an infection or a stone can cause it. In women, a period is a common reason. If it stays, the kidneys and bladder need a check.',
      'Ask about a repeat test.',
    ),
  },
  urineBilirubin: {
    about: 'This looks in your urine for bilirubin, a yellow waste that the liver clears.',
    negative: harmless('Finding none is the usual result.'),
    positive: soon(
      'It can appear when bile drains slowly from the liver. Some medicines cause a false alarm.',
      'Liver blood tests can explain it.',
    ),
  },
  urobilinogen: {
    about: 'Urobilinogen is made from bile in your gut. A little leaves in your urine.',
    low: harmless('A strip can’t judge small amounts well, so this rarely matters.'),
    high: routine(
      'It can rise with liver trouble, or when red cells wear out early. Strong urine also reads high.',
      'Liver blood tests can explain it.',
    ),
  },
  urineNitrite: {
    about: 'Nitrite is made by some of the bacteria that cause urine infections.',
    negative: harmless('None was found, though not every infection makes it.'),
    positive: soon(
      'It suggests bacteria in the urine. A sample that stood a while can also cause it.',
      'Get care the same day if you have a fever or back pain.',
    ),
  },
  leukocyteEsterase: {
    about: 'This strip test looks for signs of white blood cells in your urine.',
    negative: harmless('Finding none makes a urine infection less likely.'),
    positive: routine(
      'It can point to a urine infection. Cells from the skin often get into the sample too.',
      'Get care the same day if you have burning, a fever or back pain.',
    ),
  },
  urineHcg: {
    about: 'This looks in urine for hCG, the hormone of pregnancy.',
    negative: harmless('No sign of pregnancy was found. A very early one may not show yet.'),
    positive: soon(
      'This nearly always means a pregnancy.',
      'Get care at once if you have belly pain or bleeding.',
    ),
  },
} satisfies PanelWords;
