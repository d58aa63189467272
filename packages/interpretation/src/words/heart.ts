import { harmless, now, routine, soon, today, type PanelWords } from '../meaning';

export const HEART_WORDS = {
  ck: {
    about: 'CK is an enzyme that leaks from muscles when they are worked hard or hurt.',
    low: harmless('This mostly reflects less muscle or a quiet few days.'),
    high: routine(
      'Exercise in the days before is the most common reason. A fall, a slow thyroid or statins can also raise it.',
      'Get care at once for chest pain, severe muscle pain or dark brown urine.',
    ),
  },
  ckMbActivity: {
    about: 'This is the activity of a muscle enzyme that is found mostly in the heart.',
    low: harmless('Healthy blood holds very little.'),
    high: today(
      'It can come from the heart, from hard exercise, or from a quirk of the test.',
      'Call emergency services if you have chest pain or are short of breath.',
    ),
  },
  ckMbMass: {
    about: 'This is the amount of a muscle enzyme that is found mostly in the heart.',
    low: harmless('Healthy blood holds very little.'),
    high: today(
      'It rises when heart muscle is strained or hurt, and after very hard exercise.',
      'Call emergency services if you have chest pain or are short of breath.',
    ),
  },
  troponinI: {
    about: 'Troponin I is a protein that leaks into the blood when heart muscle is hurt.',
    low: harmless('Little or none is the expected result.'),
    high: now(
      'It can mean the heart is hurt or under strain. Kidney trouble and very hard exercise can also raise it.',
    ),
    caveat: 'One test can’t rule out a heart problem, so call emergency services if you have chest pain.',
  },
  hsTroponinI: {
    about: 'This fine test finds tiny amounts of troponin I, a protein from heart muscle.',
    low: harmless('Little or none is the expected result.'),
    high: now(
      'It can mean the heart is hurt or under strain. Kidney trouble and very hard exercise can also raise it.',
    ),
    caveat: 'One test can’t rule out a heart problem, so call emergency services if you have chest pain.',
  },
  troponinT: {
    about: 'Troponin T is a protein that leaks into the blood when heart muscle is hurt.',
    low: harmless('Little or none is the expected result.'),
    high: now('It can mean the heart is hurt or under strain. Kidney or muscle trouble can also raise it.'),
    caveat: 'One test can’t rule out a heart problem, so call emergency services if you have chest pain.',
  },
  hsTroponinT: {
    about: 'This fine test finds tiny amounts of troponin T, a protein from heart muscle.',
    low: harmless('Little or none is the expected result.'),
    high: now('It can mean the heart is hurt or under strain. Kidney or muscle trouble can also raise it.'),
    caveat: 'One test can’t rule out a heart problem, so call emergency services if you have chest pain.',
  },
  bnp: {
    about: 'BNP is a hormone that your heart gives off when it is stretched.',
    low: harmless('A low level makes strain on the heart less likely.'),
    high: soon(
      'It rises when the heart has to work harder. Age, an uneven heartbeat and slow kidneys also raise it.',
      'Get care at once if you are short of breath at rest.',
    ),
  },
  ntProBnp: {
    about: 'NT-proBNP is a marker of how much strain your heart is under.',
    low: harmless('A low level makes a weak heart pump less likely.'),
    high: soon(
      'It rises when the heart has to work harder. Age, an uneven heartbeat and slow kidneys also raise it.',
      'Get care at once if you are short of breath at rest.',
    ),
  },
  myoglobin: {
    about: 'Myoglobin is the protein that holds oxygen inside your muscles.',
    low: harmless('Healthy blood holds very little.'),
    high: soon(
      'It leaks out after hard exercise or muscle injury, and at times from the heart.',
      'Get care at once for chest pain or dark brown urine.',
    ),
  },
  homocysteine: {
    about: 'Homocysteine is made when you use protein. B vitamins help to clear it.',
    low: harmless('A low level is rarely a concern.'),
    high: routine(
      'A lack of folate or vitamin B12 is a common reason. Smoking, slow kidneys and family traits also raise it. It is linked to heart risk.',
      'Ask about checking your B vitamins.',
    ),
  },
} satisfies PanelWords;
