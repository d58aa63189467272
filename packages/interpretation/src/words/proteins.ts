import { harmless, routine, soon, type PanelWords } from '../meaning';

export const PROTEINS_WORDS = {
  totalProtein: {
    about: 'This is the sum of all the proteins in the liquid part of your blood.',
    low: routine(
      'Eating or absorbing too little protein can lower it. So can liver or kidney trouble.',
      'It is best read with your albumin.',
    ),
    high: routine(
      'Being short of fluid is the usual reason. Inflammation or extra antibodies can also raise it.',
      'If it lasts, a test can show which protein it is.',
    ),
  },
  albumin: {
    about: 'Albumin is the main protein in your blood. Your liver makes it.',
    low: routine(
      'It falls during illness or inflammation. A poor diet, or liver or kidney trouble, can also lower it.',
      'Mention any swelling of your legs.',
    ),
    high: harmless('This nearly always means you were a little short of fluid at the time.'),
  },
  globulin: {
    about: 'Globulins are a group of blood proteins that includes your antibodies.',
    low: routine(
      'A small dip is often harmless. It can also mean the body makes few antibodies or loses protein.',
      'Mention it if you often get infections.',
    ),
    high: routine(
      'They rise with infection, inflammation or liver trouble. Less often, one antibody is made in excess.',
      'If it lasts, a test can show which protein it is.',
    ),
  },
  albuminGlobulinRatio: {
    about: 'This compares the two main groups of protein in your blood.',
    low: routine(
      'Inflammation, or liver or kidney trouble, can shift the balance this way.',
      'The two proteins themselves say more than the ratio.',
    ),
    high: harmless('On its own, this rarely matters. The two proteins themselves say more than the ratio.'),
  },
  albuminPercent: {
    about: 'This is the share of your blood protein that is albumin.',
    low: routine(
      'The share shrinks with inflammation, or with liver or kidney trouble.',
      'It is best read as part of the whole protein pattern.',
    ),
    high: harmless('On its own, a large share rarely matters.'),
  },
  alpha1Percent: {
    about: 'This is the share of your blood protein in the alpha-1 group, which reacts to inflammation.',
    low: routine(
      'It can reflect an inherited lack of a protein that protects the lungs.',
      'Ask whether that protein should be measured.',
    ),
    high: routine('The share grows with a recent infection or other inflammation.'),
  },
  alpha1: {
    about: 'Alpha-1 globulins are blood proteins that shield tissue during inflammation.',
    low: routine(
      'A low level can run in families, and can matter for the lungs and liver.',
      'Ask whether antitrypsin should be measured.',
    ),
    high: routine('They rise for a while with infection, injury or other inflammation.'),
  },
  alpha2Percent: {
    about: 'This is the share of your blood protein in the alpha-2 group of carrier proteins.',
    low: routine('The share can shrink with liver trouble, or when red cells wear out early.'),
    high: routine('The share grows with inflammation, or when the kidneys leak other proteins.'),
  },
  alpha2: {
    about: 'Alpha-2 globulins are blood proteins that carry copper and mop up spilt haemoglobin.',
    low: routine('Liver trouble, a poor diet or short-lived red cells can lower them.'),
    high: routine('They rise with inflammation, and when the kidneys leak protein.'),
  },
  betaPercent: {
    about: 'This is the share of your blood protein in the beta group, which carries iron and fats.',
    low: routine('On its own it says little. A poor diet can lower it.'),
    high: routine(
      'A lack of iron or high cholesterol can raise it. At times an extra antibody sits in this group.',
    ),
  },
  beta: {
    about: 'Beta globulins are blood proteins that carry iron and fats.',
    low: routine('A poor diet or liver trouble can lower them.'),
    high: routine(
      'They rise with a lack of iron or with high cholesterol. At times an extra antibody is the reason.',
    ),
  },
  gammaPercent: {
    about: 'This is the share of your blood protein that is antibodies.',
    low: routine('Some medicines and immune conditions lower it.', 'Mention it if you often get infections.'),
    high: routine(
      'The share grows with long-term infection, inflammation or liver trouble.',
      'The shape of the lab’s curve shows if more tests are needed.',
    ),
  },
  gamma: {
    about: 'Gamma globulins are the antibodies in your blood.',
    low: routine(
      'Some medicines, protein loss and immune conditions can lower them.',
      'Mention it if you often get infections.',
    ),
    high: routine(
      'They rise with long-term infection, inflammation or liver trouble. Less often, one antibody is made in excess.',
      'The shape of the lab’s curve shows if more tests are needed.',
    ),
  },
  paraprotein: {
    about: 'A paraprotein is a single antibody made in many copies by one group of cells.',
    negative: harmless('Finding none is the usual result.'),
    positive: soon(
      'Small amounts are quite common with age and often never cause harm. At times they come from a marrow condition.',
      'It needs a few more tests, and then checks over time.',
    ),
  },
  prealbumin: {
    about: 'Prealbumin is a short-lived liver protein that reacts to diet and illness.',
    low: routine(
      'It falls with inflammation, with eating too little, and with liver trouble.',
      'Mention any loss of weight or appetite.',
    ),
    high: routine('Steroid medicine and slow kidneys can raise it. On its own, it rarely matters.'),
  },
} satisfies PanelWords;
