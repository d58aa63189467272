import { harmless, routine, soon, type PanelWords } from '../meaning';

export const GLUCOSE_CONTROL_WORDS = {
  hba1c: {
    about: 'HbA1c reflects your average blood sugar over the past two to three months.',
    low: routine(
      'This is often harmless. Blood loss, short-lived red cells or diabetes medicine can also lower it.',
      'Mention any spells of shaking or feeling faint.',
    ),
    high: soon(
      'Your blood sugar has likely been running high, as it does in prediabetes or diabetes. Food, movement and treatment can all help.',
      'Ask what target is right for you.',
    ),
  },
  averageGlucose: {
    about: 'This is your HbA1c result, restated as an average blood sugar.',
    low: routine(
      'It is worked out and not measured, so short-lived red cells can make it read low.',
      'Your HbA1c is the result to go by.',
    ),
    high: routine(
      'It suggests that your blood sugar has been high for some weeks.',
      'Your HbA1c is the result to go by.',
    ),
  },
  fructosamine: {
    about: 'Fructosamine reflects your average blood sugar over the past two to three weeks.',
    low: routine('It reads low when blood protein is low or the thyroid is fast.'),
    high: routine(
      'Your blood sugar has likely been high in recent weeks.',
      'Ask what target is right for you.',
    ),
  },
  insulin: {
    about: 'Insulin is the hormone that moves sugar from your blood into your cells.',
    low: routine(
      'This is common in lean, active people after a fast. It can also mean the pancreas makes little.',
      'It needs to be read with your blood sugar.',
    ),
    high: routine(
      'It rises after food. After a fast, it can mean your body needs extra insulin to keep sugar steady.',
      'Regular movement helps insulin work better.',
    ),
  },
  cPeptide: {
    about: 'C-peptide shows how much insulin your own pancreas makes.',
    low: routine(
      'It falls after a long fast, with insulin treatment, or when the pancreas makes little.',
      'It needs to be read with your blood sugar.',
    ),
    high: routine(
      'It rises after food, when the body needs extra insulin, or when the kidneys clear it slowly.',
      'It needs to be read with your blood sugar.',
    ),
  },
  homaIr: {
    about: 'HOMA-IR uses fasting sugar and insulin to judge how well your body responds to insulin.',
    low: harmless('It mostly means your body responds well to insulin.'),
    high: routine(
      'Your body may need extra insulin to keep sugar steady. Weight around the waist and poor sleep can add to this.',
      'Regular movement is one of the best ways to help.',
    ),
  },
  hydroxybutyrate: {
    about: 'This is the main ketone, a fuel your body makes when it burns fat.',
    low: harmless('That is expected when you eat regular meals.'),
    high: soon(
      'Fasting or a diet with few carbs raises it. With diabetes, it can be a warning sign.',
      'Get care at once if you have diabetes, are being sick or feel drowsy.',
    ),
  },
} satisfies PanelWords;
