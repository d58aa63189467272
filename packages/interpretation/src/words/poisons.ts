import { harmless, now, routine, soon, today, type PanelWords } from '../meaning';

export const POISONS_WORDS = {
  paracetamol: {
    about: 'This is the amount of the painkiller paracetamol, or acetaminophen, in your blood.',
    low: harmless('Little or none was found.'),
    high: today(
      'Too much can harm the liver, even while you feel well. The risk depends on when it was taken.',
    ),
    caveat: 'If you took too much, get care at once, whatever this level is.',
  },
  salicylate: {
    about: 'This is the amount of aspirin and related medicines in your blood.',
    low: harmless('Little or none was found.'),
    high: today('Too much can cause ringing ears, sickness and fast breathing.'),
    caveat: 'If you took too much, get care at once, whatever this level is.',
  },
  ethanol: {
    about: 'This is the amount of alcohol that was in your blood.',
    low: harmless('Little or none was found.'),
    high: routine(
      'It reflects drinking in the hours before the test.',
      'Support is there if you would like to cut down.',
    ),
  },
  carboxyhaemoglobin: {
    about: 'This shows how much carbon monoxide you have breathed in.',
    low: harmless('Little or none was found.'),
    high: soon(
      'Smoking raises it a little. So do fumes from a faulty heater, stove or engine.',
      'Get care at once if you have a headache or feel dizzy or confused.',
    ),
  },
  methaemoglobin: {
    about: 'This is a form of haemoglobin that can’t carry oxygen.',
    low: harmless('Little or none was found.'),
    high: soon(
      'Some medicines and chemicals raise it. Rarely, it runs in families.',
      'Get care at once if your lips look blue or you are short of breath.',
    ),
  },
  methanol: {
    about: 'Methanol is a poisonous alcohol, found in some fuels and home-made spirits.',
    low: harmless('Little or none was found.'),
    high: now('The body turns it into an acid that can harm the eyes and brain.'),
  },
  ethyleneGlycol: {
    about: 'Ethylene glycol is a poisonous liquid, found in antifreeze.',
    low: harmless('Little or none was found.'),
    high: now('The body turns it into an acid that can harm the kidneys and brain.'),
  },
} satisfies PanelWords;
