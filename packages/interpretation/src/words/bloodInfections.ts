import { harmless, now, routine, soon, type PanelWords } from '../meaning';

export const BLOOD_INFECTIONS_WORDS = {
  hivLoad: {
    about: 'This counts the copies of HIV in your blood.',
    negative: harmless('Little or no virus was found. On treatment, that is the aim.'),
    positive: soon(
      'The virus can be measured. On treatment, missed tablets or a virus that resists them can be why.',
      'Your HIV team will want to see this.',
    ),
  },
  hbvLoad: {
    about: 'This measures how much hepatitis B virus is in your blood.',
    negative: harmless('Little or no virus was found. On treatment, that is the aim.'),
    positive: soon(
      'The virus is active. The amount and your liver tests show whether treatment would help.',
      'Ask how to protect the people close to you.',
    ),
  },
  hcvLoad: {
    about: 'This measures how much hepatitis C virus is in your blood.',
    negative: harmless('No virus was found, so there is no sign of a current infection.'),
    positive: soon(
      'This shows a current infection. A course of tablets nearly always cures it.',
      'A liver clinic is the usual next step.',
    ),
  },
  tuberculosis: {
    about: 'This shows whether your immune system has met the germ that causes tuberculosis (TB).',
    negative: harmless('It was not found. A very recent infection may not show yet.'),
    positive: soon(
      'Most often this is latent TB, which sleeps, and is not catching. The test can’t tell that from active TB.',
      'A chest X-ray is the usual next step. Mention any cough, fever, night sweats or weight loss.',
    ),
  },
  malaria: {
    about: 'This looks in your blood for the parasite that causes malaria.',
    negative: harmless('None was found. One test can miss it, so it is repeated while a fever lasts.'),
    positive: now(
      'The parasite is passed on by mosquitoes, and can show months after a trip.',
      'Say where you have travelled, and when.',
    ),
  },
  bloodCulture: {
    about: 'This shows whether germs grow from your blood.',
    negative: harmless('Nothing has grown. The final answer can take five days.'),
    positive: now(
      'Germs in the blood can lead to sepsis, which needs quick treatment. At times they only come from the skin.',
      'Repeat cultures and antibiotics in hospital are the usual next steps.',
    ),
  },
  lyme: {
    about: 'These antibodies show contact with the germ behind Lyme disease, which ticks carry.',
    negative: harmless('It was not found. A very recent infection may not show yet.'),
    positive: soon(
      'It can reflect a new infection, an old one or a false alarm. Antibiotics treat it well.',
      'A second test is used to confirm it.',
    ),
  },
  ebvIgm: {
    about: 'This early antibody looks for a recent infection with the virus behind glandular fever.',
    negative: harmless('No sign of a recent infection was found.'),
    positive: routine(
      'It points to recent glandular fever, which mostly clears with rest.',
      'Ask before you go back to contact sports.',
    ),
  },
} satisfies PanelWords;
