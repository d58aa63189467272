import { harmless, routine, today, type PanelWords } from '../meaning';

export const INFLAMMATION_WORDS = {
  crp: {
    about: 'CRP is a protein that shows if there is inflammation somewhere in your body.',
    low: harmless('This test shows no sign of inflammation.'),
    high: routine(
      'An infection, even a cold, is the most common reason. Injury and long-term conditions also raise it. It can’t show where the cause is.',
      'Get care the same day if you have a fever or feel very unwell.',
    ),
  },
  hsCrp: {
    about: 'This fine test for inflammation can add to the picture of your heart risk.',
    low: harmless('A low level is good news for your heart.'),
    high: routine(
      'A recent cold or injury often raises it. So do smoking and extra weight. If it stays high, it is linked to heart risk.',
      'A repeat test when you are well tells more.',
    ),
  },
  esr: {
    about: 'ESR shows how fast red cells settle in a tube. It is a broad sign of inflammation.',
    low: harmless('Slow settling is common in healthy people.'),
    high: routine(
      'It rises with infection, inflammation, anaemia and age. It can’t show the cause.',
      'Get care the same day for a new, bad headache or a change in your sight.',
    ),
  },
  procalcitonin: {
    about: 'Procalcitonin helps to show whether bacteria are causing an illness.',
    low: harmless('A low level makes a serious infection with bacteria less likely.'),
    high: today('It rises with infections caused by bacteria, and after major surgery or injury.'),
  },
  interleukin6: {
    about: 'Interleukin-6 is a signal that immune cells send to start inflammation.',
    low: harmless('Healthy people have very little.'),
    high: routine(
      'Infection, hard exercise, extra weight and long-term inflammation all raise it.',
      'Get care the same day if you have a fever or feel very unwell.',
    ),
  },
} satisfies PanelWords;
