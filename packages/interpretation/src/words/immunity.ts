import { harmless, routine, soon, type PanelWords } from '../meaning';

export const IMMUNITY_WORDS = {
  igg: {
    about: 'IgG is your most common antibody. It gives lasting protection from germs.',
    low: routine(
      'Some medicines, protein loss and immune conditions can lower it.',
      'Mention it if you often get infections.',
    ),
    high: routine(
      'It rises with long-term infection, inflammation or liver trouble. Less often, one antibody is made in excess.',
      'A protein pattern test can tell these apart.',
    ),
  },
  iga: {
    about: 'IgA is the antibody that guards the lining of your nose, lungs and gut.',
    low: routine(
      'Many people are born with little of it and stay well. It can make a coeliac test miss the condition.',
      'Mention it if you often get infections.',
    ),
    high: routine(
      'It rises with inflammation, alcohol and liver trouble. Less often, one antibody is made in excess.',
      'A protein pattern test can tell these apart.',
    ),
  },
  igm: {
    about: 'IgM is the first antibody that your body makes against a new germ.',
    low: routine(
      'A mild dip is common with age and with some medicines.',
      'Mention it if you often get infections.',
    ),
    high: routine(
      'A recent infection is the usual reason. Liver and immune conditions can also raise it.',
      'A repeat test shows if it settles.',
    ),
  },
  ige: {
    about: 'IgE is the antibody behind allergic reactions.',
    low: harmless('Many healthy people have very little.'),
    high: routine(
      'Hay fever, asthma, eczema and parasites can raise it. It can’t show what you react to.',
      'Mention any allergy symptoms.',
    ),
  },
  c3: {
    about: 'C3 is a protein that helps your immune system clear germs.',
    low: routine(
      'It gets used when the immune system is very active, as in lupus or some kidney conditions. Liver trouble can also lower it.',
    ),
    high: routine('It rises with any inflammation, and with extra weight. On its own, it rarely matters.'),
  },
  c4: {
    about: 'C4 is a protein that helps antibodies do their work.',
    low: routine(
      'Some people are born with less. It also gets used when the immune system is very active.',
      'Mention any rash, sore joints or sudden swelling.',
    ),
    high: routine('It rises with any inflammation. On its own, it rarely matters.'),
  },
  freeKappa: {
    about: 'Kappa light chains are spare parts left over when your body makes antibodies.',
    low: routine('They can be low when the body makes few antibodies, as with some medicines.'),
    high: routine(
      'Slow kidneys and inflammation often raise them. Less often, one group of marrow cells makes too many.',
      'The ratio of kappa to lambda tells more.',
    ),
  },
  freeLambda: {
    about: 'Lambda light chains are small pieces of antibody that float free in the blood.',
    low: routine('They can be low when the body makes few antibodies, as with some medicines.'),
    high: routine(
      'Slow kidneys and inflammation often raise them. Less often, one group of marrow cells makes too many.',
      'The ratio of kappa to lambda tells more.',
    ),
  },
  kappaLambdaRatio: {
    about: 'This checks the balance between two kinds of antibody piece, kappa and lambda.',
    low: routine(
      'One group of marrow cells may be making extra lambda. This is often mild, but it needs a closer look.',
    ),
    high: routine(
      'Slow kidneys can shift it a little. A larger shift can mean one group of marrow cells makes extra kappa.',
    ),
  },
  cd4: {
    about: 'CD4 cells are the white cells that direct your immune system.',
    low: soon(
      'A recent illness, steroids and other immune medicines can lower them. So can some viruses, such as HIV.',
      'Get care the same day if you have a fever.',
    ),
    high: harmless('This is rarely a concern on its own. The count varies a lot from day to day.'),
  },
  cd4Percent: {
    about: 'This is the share of your lymphocytes that are CD4 helper cells.',
    low: routine(
      'Some viruses and immune medicines lower it.',
      'It is best read with the count and your earlier results.',
    ),
    high: harmless('A large share is rarely a concern on its own.'),
  },
  cd8: {
    about: 'CD8 cells are white cells that destroy cells taken over by a virus.',
    low: routine('A recent illness or immune medicines can lower them.'),
    high: routine('They rise when the body is fighting a virus, new or long-standing.'),
  },
  cd4Cd8Ratio: {
    about: 'This compares your helper immune cells with your killer immune cells.',
    low: routine(
      'It falls with age and with some viruses.',
      'The two counts themselves say more than the ratio.',
    ),
    high: harmless('On its own, this rarely matters. The two counts say more than the ratio.'),
  },
  tryptase: {
    about: 'Tryptase comes from mast cells, which set off allergic reactions.',
    low: harmless('A low level is the usual result.'),
    high: soon(
      'It rises for some hours after a severe allergic reaction. If it stays high, the mast cells need a closer look.',
      'Call emergency services if your throat swells or you feel faint.',
    ),
  },
  antitrypsin: {
    about: 'This protein protects your lungs from wear.',
    low: routine(
      'A low level runs in families, and can matter for the lungs and liver.',
      'A gene test is the usual next step.',
    ),
    high: harmless('It rises for a while with any inflammation.'),
  },
} satisfies PanelWords;
