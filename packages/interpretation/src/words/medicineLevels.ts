import { harmless, routine, soon, today, type PanelWords } from '../meaning';

export const MEDICINE_LEVELS_WORDS = {
  lithium: {
    about: 'This is the amount of your lithium medicine in the blood.',
    low: soon(
      'A missed tablet or the timing of the test can lower it. Your own target may differ from the lab’s.',
      'Don’t change how you take it on your own.',
    ),
    high: today(
      'Being short of fluid, other medicines, or a test soon after a tablet can raise it. Too much can do harm.',
      'Get care at once if you are shaky, unsteady, confused or being sick.',
    ),
  },
  digoxin: {
    about: 'This is the amount of the heart medicine digoxin in your blood.',
    low: routine(
      'A missed tablet can lower it. For some heart conditions, a low level is the aim.',
      'Don’t change how you take it on your own.',
    ),
    high: today(
      'A test soon after a tablet, slow kidneys or other medicines can raise it. Too much can upset the heartbeat.',
      'Get care at once if you feel sick, faint or see oddly.',
    ),
  },
  valproate: {
    about: 'This is the amount of the medicine valproate in your blood.',
    low: soon(
      'A missed tablet, other medicines or the timing of the test can lower it.',
      'Don’t change how you take it on your own.',
    ),
    high: today(
      'A test soon after a tablet can raise it. Too much can make you drowsy, shaky or sick.',
      'Don’t stop it on your own.',
    ),
  },
  carbamazepine: {
    about: 'This is the amount of the medicine carbamazepine in your blood.',
    low: soon(
      'A missed tablet can lower it. The body also learns to clear it faster in the first weeks.',
      'Don’t change how you take it on your own.',
    ),
    high: today(
      'Other medicines and grapefruit can raise it. Too much can make you dizzy or see double.',
      'Don’t stop it on your own.',
    ),
  },
  phenytoin: {
    about: 'This is the amount of the seizure medicine phenytoin in your blood.',
    low: soon(
      'A missed tablet or other medicines can lower it. It also reads low when albumin is low.',
      'Don’t change how you take it on your own.',
    ),
    high: today(
      'Small changes, or a new medicine, can raise it a lot. Too much can make you unsteady or slur your words.',
      'Don’t stop it on your own.',
    ),
  },
  tacrolimus: {
    about: 'This is the amount of the immune medicine tacrolimus in your blood.',
    low: today(
      'A missed capsule or other medicines can lower it. Your own target may differ from the lab’s.',
      'Don’t change how you take it on your own.',
    ),
    high: today(
      'Other medicines, grapefruit, diarrhoea or a test soon after a capsule can raise it. Too much strains the kidneys.',
      'Don’t change how you take it on your own.',
    ),
    caveat: 'Your care team may have set a narrower target for you.',
  },
  theophylline: {
    about: 'This is the amount of the lung medicine theophylline in your blood.',
    low: routine(
      'A missed tablet or the timing of the test can lower it.',
      'Don’t change how you take it on your own.',
    ),
    high: today(
      'Infection, other medicines or giving up smoking can raise it. Too much can upset the heartbeat.',
      'Don’t change how you take it on your own.',
    ),
  },
  phenobarbital: {
    about: 'This is the amount of the seizure medicine phenobarbital in your blood.',
    low: soon(
      'A missed tablet or the timing of the test can lower it.',
      'Don’t change how you take it on your own.',
    ),
    high: soon(
      'Other medicines can raise it. Too much can make you drowsy or unsteady.',
      'Don’t change how you take it on your own.',
    ),
  },
  lamotrigine: {
    about: 'This is the amount of the medicine lamotrigine in your blood.',
    low: soon(
      'A missed tablet or the timing of the test can lower it.',
      'Don’t change how you take it on your own.',
    ),
    high: soon(
      'Other medicines can raise it. Too much can make you dizzy or see double.',
      'Don’t change how you take it on your own.',
    ),
  },
  levetiracetam: {
    about: 'This is the amount of the seizure medicine levetiracetam in your blood.',
    low: soon(
      'A missed tablet or the timing of the test can lower it.',
      'Don’t change how you take it on your own.',
    ),
    high: soon(
      'Slow kidneys can raise it. Too much can make you drowsy or change your mood.',
      'Don’t change how you take it on your own.',
    ),
  },
  clozapine: {
    about: 'This is the amount of the medicine clozapine in your blood.',
    low: soon(
      'A missed tablet or the timing of the test can lower it.',
      'Don’t change how you take it on your own.',
    ),
    high: soon(
      'Infection, other medicines or giving up smoking can raise it. Too much can cause seizures or a blocked bowel.',
      'Don’t change how you take it on your own.',
    ),
  },
  ciclosporin: {
    about: 'This is the amount of the immune medicine ciclosporin in your blood.',
    low: soon(
      'A missed tablet or the timing of the test can lower it.',
      'Don’t change how you take it on your own.',
    ),
    high: today(
      'Other medicines, grapefruit or a test soon after a capsule can raise it. Too much strains the kidneys.',
      'Don’t change how you take it on your own.',
    ),
  },
  sirolimus: {
    about: 'This is the amount of the immune medicine sirolimus in your blood.',
    low: soon(
      'A missed tablet or the timing of the test can lower it.',
      'Don’t change how you take it on your own.',
    ),
    high: soon(
      'Other medicines or grapefruit can raise it. Too much can lower your blood counts.',
      'Don’t change how you take it on your own.',
    ),
  },
  vancomycin: {
    about: 'This is the amount of the antibiotic vancomycin in your blood.',
    low: today('Too little may not clear the infection.'),
    high: today('Slow kidneys or the timing of the test can raise it. Too much can harm the kidneys.'),
  },
  gentamicin: {
    about: 'This is the amount of the antibiotic gentamicin in your blood.',
    low: routine('What it means depends on when the sample was taken. A low level is often the aim.'),
    high: today(
      'Slow kidneys or the timing of the test can raise it. Too much can harm hearing and the kidneys.',
    ),
  },
  methotrexate: {
    about: 'This is the amount of the medicine methotrexate in your blood.',
    low: harmless('It is meant to clear from the blood.'),
    high: today('When it clears too slowly, it can harm the kidneys and the bone marrow.'),
  },
} satisfies PanelWords;
