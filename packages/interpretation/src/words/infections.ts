import { harmless, routine, soon, today, type PanelWords } from '../meaning';

export const INFECTIONS_WORDS = {
  hivScreen: {
    about: 'This screening test looks for both HIV itself and antibodies to it.',
    negative: harmless('No sign of HIV was found. Contact in the last six weeks or so may not show yet.'),
    positive: today(
      'A screening test can give a false alarm, so a second test must confirm it. With treatment, people with HIV live long and healthy lives.',
    ),
  },
  hivAntibodies: {
    about: 'This screening test looks for antibodies to HIV.',
    negative: harmless('No sign of HIV was found. Contact in the last three months may not show yet.'),
    positive: today(
      'A screening test can give a false alarm, so a second test must confirm it. With treatment, people with HIV live long and healthy lives.',
    ),
  },
  rpr: {
    about: 'RPR is a screening test for syphilis.',
    negative: harmless('No sign of an active infection was found. A very recent one may not show yet.'),
    positive: soon(
      'Other conditions can cause a false alarm, so a second test must confirm it. Syphilis can be cured.',
    ),
  },
  vdrl: {
    about: 'VDRL is a screening test for syphilis.',
    negative: harmless('No sign of an active infection was found. A very recent one may not show yet.'),
    positive: soon(
      'Other conditions can cause a false alarm, so a second test must confirm it. Syphilis can be cured.',
    ),
  },
  treponemaAntibodies: {
    about: 'These antibodies show whether you have ever met the germ that causes syphilis.',
    negative: harmless('No sign of it was found. A very recent infection may not show yet.'),
    positive: soon(
      'They stay for life, even after a cure. A second test shows whether an infection is active.',
      'Mention any past treatment.',
    ),
  },
  rubellaIgg: {
    about: 'These antibodies protect you from rubella, or German measles.',
    negative: routine(
      'The test did not show protection. This matters most before and during a pregnancy.',
      'Ask whether and when a vaccine would suit you.',
    ),
    positive: harmless('This mostly means you are protected, by a vaccine or by a past infection.'),
  },
  varicellaIgg: {
    about: 'These antibodies protect you from chickenpox.',
    negative: routine(
      'The test did not show protection, though it can miss antibodies from a vaccine.',
      'Ask whether and when a vaccine would suit you.',
    ),
    positive: harmless('This mostly means you are protected, by a vaccine or by having had it.'),
  },
  measlesIgg: {
    about: 'These antibodies protect you from measles.',
    negative: routine('The test did not show protection.', 'Ask whether and when a vaccine would suit you.'),
    positive: harmless('This mostly means you are protected, by a vaccine or by having had it.'),
  },
  toxoplasmaIgg: {
    about: 'This shows past contact with toxoplasma, a common parasite in raw meat and cat litter.',
    negative: harmless(
      'No sign of past contact was found. In pregnancy, that is a reason to take care with both.',
    ),
    positive: harmless(
      'This mostly reflects an old infection, which does no harm if your immune system is healthy.',
    ),
  },
  toxoplasmaIgm: {
    about: 'This early antibody looks for recent contact with the parasite toxoplasma.',
    negative: harmless('No sign of a recent infection was found.'),
    positive: soon(
      'It can mean a recent infection, but it can linger for a year or be a false alarm. It matters most in pregnancy or with a weak immune system.',
    ),
  },
  cmvIgg: {
    about: 'This shows past contact with CMV, a common and mostly mild virus.',
    negative: harmless('No sign of past contact was found.'),
    positive: harmless(
      'Most adults have met this virus. It rarely causes trouble if your immune system is healthy.',
    ),
  },
  cmvIgm: {
    about: 'This early antibody looks for recent activity of CMV, a common virus.',
    negative: harmless('No sign of a recent infection was found.'),
    positive: soon(
      'It can mean a new or woken infection, or be a false alarm. It matters most in pregnancy or with a weak immune system.',
    ),
  },
  aso: {
    about: 'ASO is an antibody to strep, the germ behind many sore throats.',
    negative: harmless('This test shows no sign of a recent strep infection.'),
    positive: routine(
      'It points to a strep infection in the past few months. It does not mean the germ is still there.',
      'Mention any sore joints, swelling or dark urine.',
    ),
  },
  monospot: {
    about: 'This is a quick test for glandular fever, also called mono.',
    negative: harmless('No sign of it was found. The test can miss it in the first week of illness.'),
    positive: routine(
      'It points to glandular fever, which mostly clears with rest.',
      'Ask before you go back to contact sports.',
    ),
  },
  pyloriIgg: {
    about: 'This shows whether you have ever met H. pylori, a germ that can cause stomach ulcers.',
    negative: harmless('No sign of contact with this germ was found.'),
    positive: routine(
      'It can’t tell a past infection from a current one.',
      'A breath or stool test shows if the germ is still there.',
    ),
  },
} satisfies PanelWords;
