import type { Question, QuestionKind, Questionnaire } from '@steadwell/domain/content';
import type { HealthDomain } from '@steadwell/domain/records';

/** Answers run from worst to best and earn a point a step. In a multiple choice, each earns one. */
function question(
  id: string,
  domain: HealthDomain,
  kind: QuestionKind,
  text: string,
  labels: string[],
): Question {
  return {
    id,
    text,
    kind,
    options: labels.map((label, step) => ({ label, domain, points: kind === 'multi' ? 1 : step })),
  };
}

/** Model-written, and not a validated instrument. */
export const STARTER_QUESTIONNAIRES: readonly Questionnaire[] = [
  {
    id: '6d0c1f0e-52a7-4b0b-9a51-7c3e8d2a4101',
    title: 'Health check-in',
    questions: [
      question('smoking', 'cardio', 'single', 'Do you smoke?', [
        'Every day',
        'Now and then',
        'I stopped in the last five years',
        'No, or not for over five years',
      ]),
      question('pressure', 'cardio', 'single', 'What do you know of your blood pressure and cholesterol?', [
        'At least one is too high',
        'They have not been checked lately',
        'They are kept in range by treatment',
        'Both are in range',
      ]),
      question('drinks', 'metabolic', 'single', 'How often do you have sweet drinks, juice included?', [
        'Several times a day',
        'About once a day',
        'A few times a week',
        'Rarely or never',
      ]),
      question('food', 'metabolic', 'multi', 'Which of these do you eat on most days?', [
        'Vegetables',
        'Whole fruit',
        'Whole grains',
        'Beans, lentils or nuts',
      ]),
      question('hours', 'sleep', 'single', 'How long do you sleep on a usual night?', [
        'Under 5 hours',
        '5 to 6 hours',
        '6 to 7 hours',
        '7 hours or more',
      ]),
      question('rested', 'sleep', 'scale', 'How rested do you feel when you wake?', [
        'Exhausted',
        'Tired',
        'In between',
        'Fairly rested',
        'Fully rested',
      ]),
      question(
        'overwhelmed',
        'stress',
        'single',
        'In the last two weeks, how often has it all felt like too much?',
        ['Almost daily', 'On most days', 'On a few days', 'Not at all'],
      ),
      question('unwind', 'stress', 'scale', 'How easy is it to unwind at the end of the day?', [
        'Very hard',
        'Hard',
        'In between',
        'Easy',
        'Very easy',
      ]),
      question(
        'minutes',
        'activity',
        'single',
        'In a usual week, how long are you active enough to breathe harder?',
        ['Hardly at all', 'Up to an hour', 'One to two and a half hours', 'More than two and a half hours'],
      ),
      question('movement', 'activity', 'multi', 'Which of these are part of your week?', [
        'Strength exercises on two days',
        'Walking or cycling to get around',
        'Breaks from sitting, every hour or so',
      ]),
    ],
    published: true,
  },
];
