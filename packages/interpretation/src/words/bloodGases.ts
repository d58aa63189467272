import { harmless, routine, soon, today, type PanelWords } from '../meaning';

export const BLOOD_GASES_WORDS = {
  bloodPh: {
    about: 'Blood pH shows how acid your blood is. The body keeps it in a narrow band.',
    low: today(
      'The blood is too acid. Diabetes, severe infection, and kidney or lung trouble can cause this.',
    ),
    high: soon('The blood has too little acid. Fast breathing, being sick and water tablets can cause this.'),
  },
  pco2: {
    about: 'This is the carbon dioxide in your blood. It shows how well your breathing clears it.',
    low: routine('Fast breathing lowers it, as with pain or worry, or when the body is clearing extra acid.'),
    high: soon(
      'The lungs are not clearing it well. Lung disease and medicines that slow breathing can be why.',
      'Get care at once if you are drowsy or confused.',
    ),
  },
  po2: {
    about: 'This is the oxygen in your blood. Only a sample from an artery shows how well the lungs work.',
    low: soon(
      'It is always low in blood from a vein. From an artery, it points to lung or heart trouble.',
      'Get care at once if you are short of breath at rest.',
    ),
    high: harmless('Extra oxygen, or air in the sample, is the usual reason.'),
  },
  oxygenSaturation: {
    about: 'This is the share of your haemoglobin that is carrying oxygen.',
    low: soon(
      'It is always low in blood from a vein. From an artery, it points to lung or heart trouble.',
      'Get care at once if you are short of breath at rest.',
    ),
    high: harmless('Your blood is carrying all the oxygen that it can.'),
  },
  baseExcess: {
    about: 'Base excess shows how much acid your blood has gained or lost, apart from breathing.',
    low: soon('There is extra acid, as with diarrhoea, diabetes or kidney trouble.'),
    high: routine(
      'Acid has been lost, as with being sick or water tablets. Long-term lung trouble also raises it.',
    ),
  },
} satisfies PanelWords;
