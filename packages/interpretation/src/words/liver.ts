import { harmless, routine, soon, today, type PanelWords } from '../meaning';

export const LIVER_WORDS = {
  alt: {
    about: 'ALT is an enzyme found mostly in your liver cells.',
    low: harmless('A low level is rarely a concern for the liver.'),
    high: routine(
      'Fat in the liver, alcohol, medicines and viruses are common reasons. The liver often recovers once the cause is gone.',
      'Ask about a repeat test, and list any medicines and supplements you take.',
    ),
  },
  ast: {
    about: 'AST is an enzyme found in your liver and your muscles.',
    low: harmless('A low level is common in healthy people.'),
    high: routine(
      'Hard exercise in the days before can raise it. So can alcohol, medicines and fat in the liver.',
      'A repeat test after a few restful days tells more.',
    ),
  },
  alp: {
    about: 'ALP is an enzyme that comes mostly from your bones and liver.',
    low: routine(
      'This is often harmless. A lack of zinc or magnesium, a slow thyroid or a rare bone trait can lower it.',
      'It only needs a closer look if it stays low.',
    ),
    high: routine(
      'It rises when bile drains slowly, when bone is growing or healing, and when vitamin D is short.',
      'A gamma-GT result helps to tell liver from bone.',
    ),
  },
  ggt: {
    about: 'Gamma-GT is an enzyme that your liver makes.',
    low: harmless('A low level is not a concern for the liver.'),
    high: routine(
      'Alcohol, fat in the liver and some medicines are common reasons. It also rises when bile drains slowly.',
      'If you drink, a repeat test after some weeks without alcohol tells more.',
    ),
  },
  bilirubin: {
    about: 'Bilirubin is a yellow waste from old red blood cells. Your liver clears it.',
    low: harmless('A low level is not known to do harm.'),
    high: routine(
      'A common, harmless trait called Gilbert’s syndrome raises it, more so after fasting. Liver or bile trouble can too.',
      'Get care the same day if your skin or eyes turn yellow.',
    ),
  },
  directBilirubin: {
    about: 'This is the part of bilirubin that your liver has made ready to leave in bile.',
    low: harmless('Healthy blood holds very little.'),
    high: routine(
      'It rises when bile drains slowly, as with gallstones, an irritated liver or some medicines.',
      'Get care the same day for yellow eyes, dark urine or pale stools.',
    ),
  },
  indirectBilirubin: {
    about: 'This is the part of bilirubin that your liver has yet to process.',
    low: harmless('It means your liver is keeping pace, which is fine.'),
    high: routine(
      'Fasting and a harmless trait called Gilbert’s syndrome are the usual reasons. Less often, red cells are wearing out early.',
      'A blood count helps to tell these apart.',
    ),
  },
  ldh: {
    about: 'LDH is an enzyme found in almost all cells. It leaks out when they are damaged.',
    low: harmless('A low level is very rarely a problem.'),
    high: routine(
      'Cells that broke in the tube, or hard exercise, often raise it. So can many illnesses, and it can’t show which.',
      'A repeat test is often the first step.',
    ),
  },
  bileAcids: {
    about: 'Bile acids are made by your liver to help you digest fat.',
    low: harmless('That is expected after a fast.'),
    high: soon('They rise after a meal, and when bile drains slowly from the liver.', 'Mention any itching.'),
  },
  ammonia: {
    about: 'Ammonia is a waste from protein, which your liver makes safe.',
    low: harmless('It means your body is clearing it well.'),
    high: today(
      'A delay in testing often raises it. Liver trouble and some medicines cause a true rise, which can make you drowsy or confused.',
    ),
  },
} satisfies PanelWords;
