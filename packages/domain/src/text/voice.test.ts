import { expect, it } from 'vitest';

import { inVoiceFor } from '.';

it.each([
  ['Your result, 7.1 mmol/L, is high.', 'Your child’s result, 7.1 mmol/L, is high.'],
  [
    'Your kidneys are slow, and your platelets are low.',
    'Your child’s kidneys are slow, and their platelets are low.',
  ],
  [
    'Get emergency care if you are being sick, have belly pain, breathe fast or feel drowsy.',
    'Get emergency care if your child is being sick, has belly pain, breathes fast or feels drowsy.',
  ],
  [
    'It can leave you tired.\n\nYou are examined.',
    'It can leave your child tired.\n\nYour child is examined.',
  ],
  ['You said that you had fasted.', 'You said that your child had fasted.'],
  ['Have this report with you when you call or go in.', 'Have this report with you when you call or go in.'],
  [
    'Sit upright, and have someone stay with you.',
    'Help your child sit upright, and have someone stay with them.',
  ],
  ['Avoid alcohol and contact sports.', 'Help your child avoid contact sports.'],
  ['A scan is done. Avoid alcohol, and don’t drive yourself.', 'A scan is done.'],
  ['If you took too much, get care at once.', 'If your child took too much, get care at once.'],
  ['Call if you pass out. Talk it over if you hope to have children.', 'Call if your child passes out.'],
  ['Do I still need iron? Is my dose right?', 'Does my child still need iron? Is my child’s dose right?'],
  ['Whom do I call at night if I get a fever?', 'Whom do I call at night if my child gets a fever?'],
  ['Your troponin I is “see your doctor”.', 'Your child’s troponin I is “see your doctor”.'],
])('tells “%s” to whoever cares for a child', (written, told) => {
  expect(inVoiceFor(8, written)).toBe(told);
});

it.each([
  [0.5, 'Have someone stay with your baby.'],
  [12.9, 'Have someone stay with your child.'],
  [13, 'Have someone stay with you.'],
  [16, 'Have someone stay with you, and don’t drive yourself.'],
  [null, 'Have someone stay with you, and don’t drive yourself.'],
])('at the age of %s says “%s”', (ageYears, told) => {
  expect(inVoiceFor(ageYears, 'Have someone stay with you, and don’t drive yourself.')).toBe(told);
});
