import { harmless, routine, soon, type PanelWords } from '../meaning';

export const ELECTROLYTES_WORDS = {
  sodium: {
    about: 'Sodium is a salt that keeps the water in your body in balance.',
    low: soon(
      'Water tablets, some other medicines, sickness or drinking a great deal can lower it.',
      'Get care at once if you feel confused or very drowsy.',
    ),
    high: soon(
      'This mostly means the body was short of water, as after heat, sickness or drinking too little.',
      'Mention it if you are very thirsty or pass a lot of urine.',
    ),
  },
  potassium: {
    about: 'Potassium is a salt that your muscles and heartbeat depend on.',
    low: soon(
      'Water tablets, being sick and diarrhoea are the usual reasons.',
      'Get care at once if you feel very weak or your heartbeat is uneven.',
    ),
    high: soon(
      'Often it has just leaked from cells in the tube. Kidney trouble and some blood pressure medicines can cause a true rise.',
      'It needs a repeat test. Get care at once if you feel very weak or your heartbeat is uneven.',
    ),
  },
  chloride: {
    about: 'Chloride is a salt that works with sodium to balance fluid and acid in your body.',
    low: routine(
      'Being sick, heavy sweating and water tablets can lower it.',
      'On its own, a small shift rarely matters.',
    ),
    high: routine(
      'Drinking too little or having diarrhoea can raise it.',
      'On its own, a small shift rarely matters.',
    ),
  },
  bicarbonate: {
    about: 'Bicarbonate keeps your blood from getting too acid.',
    low: routine(
      'Some escapes if the tube waits to be tested. Diarrhoea, kidney trouble or poorly controlled diabetes can cause a true fall.',
      'Get care at once if you are breathing fast or feel very ill.',
    ),
    high: routine(
      'Being sick, water tablets and long-term lung problems can raise it.',
      'It is best read with your other salts.',
    ),
  },
  anionGap: {
    about: 'The anion gap is worked out from your blood salts. It looks for extra acid in the blood.',
    low: routine(
      'This is mostly a quirk of the measurement, or comes with low albumin.',
      'A repeat test often clears it up.',
    ),
    high: soon(
      'A sample that waited can raise it. So can extra acid from fasting, diabetes or kidney trouble.',
      'Get care at once if you are breathing fast or feel very ill.',
    ),
  },
  calcium: {
    about: 'Calcium in your blood helps your nerves, muscles and heart to work.',
    low: soon(
      'It often reads low when albumin, the protein that carries it, is low. A lack of vitamin D or magnesium can also be why.',
      'Mention any tingling or cramps.',
    ),
    high: soon(
      'Being short of fluid, supplements and some water tablets can raise it. So can overactive parathyroid glands in the neck.',
      'A repeat test with parathyroid hormone is the usual next step.',
    ),
  },
  adjustedCalcium: {
    about: 'This is your blood calcium, adjusted for the protein that carries it.',
    low: soon(
      'A lack of vitamin D or magnesium, kidney trouble or slow parathyroid glands can lower it.',
      'Mention any tingling or cramps.',
    ),
    high: soon(
      'Overactive parathyroid glands in the neck are a common reason. Supplements, some medicines and other illnesses can also raise it.',
      'A repeat test with parathyroid hormone is the usual next step.',
    ),
  },
  ionisedCalcium: {
    about: 'This is the free, active part of the calcium in your blood.',
    low: soon(
      'A lack of vitamin D or magnesium can lower it. So can air getting into the sample.',
      'Mention any tingling or cramps.',
    ),
    high: soon(
      'Overactive parathyroid glands or too much vitamin D can raise it. So can a delay in testing.',
      'A parathyroid hormone test can help explain it.',
    ),
  },
  phosphate: {
    about: 'Phosphate is a mineral that builds bone and helps cells store energy.',
    low: routine(
      'It dips after a starchy meal. A lack of vitamin D, alcohol and some antacids can also lower it.',
      'A repeat test before breakfast tells more.',
    ),
    high: routine(
      'A sample that waited can read high. Kidney trouble or a lot of vitamin D can cause a true rise.',
      'It is best read with your calcium and kidney results.',
    ),
  },
  magnesium: {
    about: 'Magnesium is a mineral that helps your muscles, nerves and heartbeat.',
    low: soon(
      'Diarrhoea, alcohol, water tablets and long use of stomach acid medicine can lower it.',
      'Mention any cramps, twitching or fluttering heartbeat.',
    ),
    high: routine(
      'Supplements, laxatives and antacids that contain it are common reasons, more so when the kidneys are slow.',
      'Mention any of these that you take.',
    ),
  },
  osmolality: {
    about: 'Osmolality shows how concentrated your blood is.',
    low: soon(
      'The blood holds extra water or too little sodium. Some medicines, or drinking a great deal, can be why.',
      'It needs to be read with your sodium.',
    ),
    high: soon(
      'Being short of water is the usual reason. High blood sugar or alcohol can also raise it.',
      'It needs to be read with your sodium and blood sugar.',
    ),
  },
  lactate: {
    about: 'Lactate is made when your cells work with too little oxygen.',
    low: harmless('That is expected when you are at rest.'),
    high: soon(
      'Exercise, a clenched fist or a delay in testing often raises it. So can a severe illness and some medicines.',
      'Get care at once if you feel very ill.',
    ),
  },
} satisfies PanelWords;
