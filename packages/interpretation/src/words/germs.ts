import { harmless, now, routine, soon, type PanelWords } from '../meaning';

export const GERMS_WORDS = {
  chlamydia: {
    about: 'This looks for chlamydia, a common infection that is passed on by sex.',
    negative: harmless('It was not found. A very recent infection may not show yet.'),
    positive: soon(
      'Chlamydia often causes no symptoms. Antibiotics cure it.',
      'Partners need a test too. Avoid sex until you have both been treated.',
    ),
  },
  gonorrhoea: {
    about: 'This looks for gonorrhoea, an infection that is passed on by sex.',
    negative: harmless('It was not found. A very recent infection may not show yet.'),
    positive: soon(
      'Gonorrhoea may cause no symptoms. Antibiotics cure it.',
      'Partners need a test too. Avoid sex until you have both been treated.',
    ),
  },
  trichomonas: {
    about: 'This looks for trichomonas, a tiny parasite that is passed on by sex.',
    negative: harmless('It was not found. A very recent infection may not show yet.'),
    positive: soon(
      'It can cause itching or discharge. Antibiotics cure it.',
      'Partners need a test too. Avoid sex until you have both been treated.',
    ),
  },
  herpes: {
    about: 'This looks for the herpes virus, which causes cold sores and genital sores.',
    negative: harmless('It was not found. A very recent infection may not show yet.'),
    positive: soon(
      'The virus is very common, and treatment shortens an outbreak.',
      'Ask how to avoid passing it on.',
    ),
  },
  hpv: {
    about: 'This looks for the types of HPV virus that can change cells in the cervix.',
    negative: harmless('It was not found, which makes such changes very unlikely.'),
    positive: routine(
      'HPV is very common, and mostly clears by itself. It is not cancer.',
      'A check of the cells, or an earlier repeat test, usually follows.',
    ),
  },
  groupBStrep: {
    about: 'This looks for group B strep, a germ that many healthy people carry.',
    negative: harmless('It was not found in this sample.'),
    positive: routine(
      'It rarely harms adults, but it can pass to a baby at birth.',
      'In pregnancy, antibiotics are usually offered during labour.',
    ),
  },
  groupAStrep: {
    about: 'This looks for the germ that causes strep throat.',
    negative: harmless('It was not found. Most sore throats come from a virus.'),
    positive: soon(
      'With a sore throat, it points to strep throat, which is often treated.',
      'Get care at once if it is hard to swallow or breathe.',
    ),
  },
  covid: {
    about: 'This looks for the virus that causes COVID-19.',
    negative: harmless('It was not found. A very recent infection may not show yet.'),
    positive: soon(
      'Most people get better with rest. For people at higher risk, treatment works best when it starts early.',
      'Get care at once if you are short of breath.',
    ),
  },
  influenzaA: {
    about: 'This looks for the type A flu virus.',
    negative: harmless('It was not found. A very recent infection may not show yet.'),
    positive: soon(
      'Most people get better with rest. For people at higher risk, treatment works best when it starts early.',
      'Get care at once if you are short of breath.',
    ),
  },
  influenzaB: {
    about: 'This looks for the type B flu virus.',
    negative: harmless('It was not found. A very recent infection may not show yet.'),
    positive: soon(
      'Most people get better with rest. For people at higher risk, treatment works best when it starts early.',
      'Get care at once if you are short of breath.',
    ),
  },
  spinalFluidCulture: {
    about: 'This looks for germs in the fluid around the brain and spine.',
    negative: harmless('Nothing grew from this sample.'),
    positive: now('Germs in this fluid are seen in meningitis, which needs treatment in hospital.'),
  },
} satisfies PanelWords;
