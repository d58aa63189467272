import { harmless, routine, soon, type PanelWords } from '../meaning';

export const THYROID_WORDS = {
  tsh: {
    about: 'TSH is the signal from your brain that tells the thyroid gland how hard to work.',
    low: soon(
      'A weak signal can mean the thyroid is working too fast. Thyroid medicine, a recent illness or biotin pills can also lower it.',
      'Mention any racing heart, shaking or weight loss.',
    ),
    high: routine(
      'A strong signal can mean the thyroid is working too slowly. A mild rise often settles by itself.',
      'Ask about a repeat test, and mention feeling tired or cold.',
    ),
  },
  freeT4: {
    about: 'Free T4 is the main thyroid hormone, in the form your body can use.',
    low: soon(
      'A slow thyroid is the usual reason. Illness, some medicines or a weak signal from the brain can also lower it.',
      'Mention feeling tired, cold or constipated.',
    ),
    high: soon(
      'A fast thyroid or thyroid medicine can raise it. Biotin pills can make it read high.',
      'Mention any racing heart, shaking or weight loss.',
    ),
  },
  freeT3: {
    about: 'Free T3 is the most active thyroid hormone. It sets the pace at which you use energy.',
    low: routine(
      'It often dips during illness or strict dieting. A slow thyroid can also lower it.',
      'TSH is the better guide to a slow thyroid.',
    ),
    high: soon(
      'A fast thyroid or thyroid medicine can raise it. Biotin pills can make it read high.',
      'Mention any racing heart, shaking or weight loss.',
    ),
  },
  totalT4: {
    about: 'This is all of your main thyroid hormone, both free and bound to protein.',
    low: routine(
      'A slow thyroid can lower it. So can having little of the protein that carries it.',
      'TSH and free T4 give a clearer picture.',
    ),
    high: routine(
      'A fast thyroid or thyroid medicine can raise it. So can oestrogen, which adds carrier protein.',
      'TSH and free T4 give a clearer picture.',
    ),
  },
  totalT3: {
    about: 'This is all of the active thyroid hormone T3, both free and bound to protein.',
    low: routine(
      'Illness, strict dieting and a slow thyroid can each lower it.',
      'TSH and free T4 give a clearer picture.',
    ),
    high: routine(
      'A fast thyroid can raise it. So can oestrogen, which adds carrier protein.',
      'TSH and free T4 give a clearer picture.',
    ),
  },
  reverseT3: {
    about: 'Reverse T3 is a resting form of thyroid hormone that has no effect on the body.',
    low: harmless('On its own, a low level says little about your thyroid.'),
    high: routine(
      'It rises with illness, stress and strict dieting.',
      'TSH and free T4 are better guides to your thyroid.',
    ),
  },
  t3Uptake: {
    about: 'T3 uptake is an older test of the proteins that carry thyroid hormone.',
    low: routine('Oestrogen or a slow thyroid can lower it.', 'TSH and free T4 give a clearer picture.'),
    high: routine(
      'A fast thyroid, some medicines or a lack of carrier protein can raise it.',
      'TSH and free T4 give a clearer picture.',
    ),
  },
  freeT4Index: {
    about: 'This is an estimate of how much thyroid hormone is free for your body to use.',
    low: routine(
      'It can point to a slow thyroid, or follow a recent illness.',
      'It is best read with your TSH.',
    ),
    high: routine('A fast thyroid or thyroid medicine can raise it.', 'It is best read with your TSH.'),
  },
  tpoAntibodies: {
    about: 'These antibodies show whether your immune system reacts to your thyroid gland.',
    negative: harmless('Having few or none is the usual result.'),
    positive: routine(
      'They are common, and many people who have them have a healthy thyroid. They do make thyroid trouble more likely over time.',
      'Ask how often your TSH should be checked.',
    ),
  },
  thyroglobulinAntibodies: {
    about: 'These are antibodies against a protein that your thyroid stores.',
    negative: harmless('Having few or none is the usual result.'),
    positive: routine(
      'They are found when the immune system reacts to the thyroid, and in some healthy people.',
      'Your TSH shows whether the gland is affected.',
    ),
  },
  tshReceptorAntibodies: {
    about: 'These antibodies can switch the thyroid on when it should rest.',
    negative: harmless('Having few or none is the usual result.'),
    positive: soon(
      'They are linked to Graves’ disease, a treatable cause of a fast thyroid.',
      'Mention any racing heart or sore eyes.',
    ),
  },
  thyroglobulin: {
    about: 'Thyroglobulin is a protein that only thyroid tissue makes.',
    low: harmless(
      'This is expected after the thyroid is removed, or with thyroid medicine. Antibodies can also make it read low.',
    ),
    high: soon(
      'A large, inflamed or busy thyroid raises it. After thyroid surgery, a rise needs a closer look.',
    ),
    caveat: 'If your thyroid was removed, your own target is much stricter.',
  },
} satisfies PanelWords;
