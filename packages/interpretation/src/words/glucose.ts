import { routine, soon, type PanelWords } from '../meaning';

export const GLUCOSE_WORDS = {
  glucose: {
    about: 'Glucose is the sugar in your blood, and your body’s main fuel.',
    low: soon(
      'A long gap without food, hard exercise, alcohol or diabetes medicine can lower it. So can a delay in testing the sample.',
      'Mention any spells of shaking, sweating or feeling faint.',
    ),
    high: soon(
      'It rises after food, and with stress, illness or steroid medicine. If it stays high, it can be a sign of prediabetes or diabetes.',
      'A fasting test or an HbA1c test gives a clearer picture.',
    ),
  },
  fastingGlucose: {
    about: 'This is the sugar in your blood after a night without food.',
    low: soon(
      'A very long fast, alcohol or diabetes medicine can lower it. So can a delay in testing the sample.',
      'Mention any spells of shaking, sweating or feeling faint.',
    ),
    high: soon(
      'Illness, stress or a snack before the test can raise it. If it stays high, it can be a sign of prediabetes or diabetes.',
      'It takes more than one test to know.',
    ),
  },
  glucoseAfterMeal: {
    about: 'This shows how well your body clears sugar from the blood after you eat.',
    low: routine(
      'A light meal, exercise or diabetes medicine can lower it.',
      'Mention it if you feel shaky or sweaty after meals.',
    ),
    high: soon(
      'A large or sweet meal can raise it. It can also be a sign that your body is slow to handle sugar.',
      'An HbA1c test shows the longer view.',
    ),
  },
  glucoseOneHour: {
    about: 'This is your blood sugar one hour after a sweet test drink.',
    low: routine(
      'Your body may have cleared the sugar fast, or the drink was not fully taken in.',
      'Mention it if you felt sick or faint during the test.',
    ),
    high: soon(
      'Your body was slow to clear the sugar. Illness and some medicines can add to this.',
      'It needs to be read with the other steps of the test.',
    ),
  },
  glucoseTwoHours: {
    about: 'This is your blood sugar two hours after a sweet test drink.',
    low: routine(
      'Some people make extra insulin after a sweet drink, so their sugar dips.',
      'Mention it if you felt shaky or faint during the test.',
    ),
    high: soon(
      'Sugar stayed in your blood for longer than expected. This can be a sign of prediabetes or diabetes.',
      'Ask whether it should be confirmed.',
    ),
  },
} satisfies PanelWords;
