import { harmless, routine, soon, type PanelWords } from '../meaning';

export const HEPATITIS_WORDS = {
  hbsAg: {
    about: 'This looks for a piece of the hepatitis B virus in your blood.',
    negative: harmless('No sign of a current infection was found. A very recent one may not show yet.'),
    positive: soon(
      'This can mean a current infection, and needs a second test to confirm. A recent vaccine can also cause it. Good treatment exists.',
      'Ask how to protect the people close to you.',
    ),
  },
  antiHbs: {
    about: 'These antibodies protect you from hepatitis B.',
    negative: routine(
      'The test did not show protection. You may not have had the vaccine, or its antibodies have faded.',
      'Ask whether a vaccine would suit you.',
    ),
    positive: harmless('This mostly means you are protected, by a vaccine or by a past infection.'),
  },
  antiHbc: {
    about:
      'These antibodies show whether you have ever met the hepatitis B virus. The vaccine does not cause them.',
    negative: harmless('No sign of a past or current infection was found.'),
    positive: soon(
      'You may have met the virus at some time. Most adults clear it by themselves.',
      'The other hepatitis B tests show whether it is still there.',
    ),
  },
  antiHbcIgm: {
    about: 'This early antibody looks for a recent hepatitis B infection.',
    negative: harmless('No sign of a recent infection was found.'),
    positive: soon(
      'It can mean a recent infection, or a flare of an older one.',
      'Get care the same day if your skin or eyes turn yellow.',
    ),
  },
  hbeAg: {
    about: 'This shows whether the hepatitis B virus is copying itself fast.',
    negative: harmless(
      'This marker was not found. If you carry the virus, you still need your usual checks.',
    ),
    positive: soon(
      'It suggests that the virus is active and can be passed on. Good treatment exists.',
      'Ask how to protect the people close to you.',
    ),
  },
  antiHcv: {
    about: 'These antibodies show whether you have ever met the hepatitis C virus.',
    negative: harmless('No sign of the virus was found. Contact in the last few months may not show yet.'),
    positive: soon(
      'This can reflect a past infection, a current one or a false alarm. Hepatitis C can nearly always be cured.',
      'A test for the virus itself is the next step.',
    ),
  },
  antiHavIgm: {
    about: 'This early antibody looks for a recent hepatitis A infection.',
    negative: harmless('No sign of a recent infection was found.'),
    positive: soon(
      'It can mean a recent infection, which mostly clears by itself. False alarms also happen.',
      'Wash your hands well, and ask how to protect others at home.',
    ),
  },
  antiHavIgg: {
    about: 'These antibodies protect you from hepatitis A.',
    negative: harmless(
      'The test did not show protection. A vaccine is worth asking about before you travel.',
    ),
    positive: harmless('This mostly means you are protected, by a vaccine or by a past infection.'),
  },
} satisfies PanelWords;
