import { harmless, routine, soon, type PanelWords } from '../meaning';

export const SEX_HORMONES_WORDS = {
  testosterone: {
    about: 'Testosterone is a sex hormone that supports muscle, bone and sex drive.',
    low: routine(
      'It falls later in the day, and with poor sleep or illness. In men, extra weight and age are common reasons. In women, a low level rarely matters.',
      'A repeat test early in the morning tells more.',
    ),
    high: routine(
      'Hormone treatment and some supplements raise it. In women, polycystic ovary syndrome is a common reason.',
      'Mention any hormones you take, and changes to your skin or hair.',
    ),
  },
  freeTestosterone: {
    about: 'This is the small part of your testosterone that is free to act.',
    low: routine(
      'Age, illness and a lot of carrier protein can lower it. In women, the pill is a common reason.',
      'A repeat test early in the morning tells more.',
    ),
    high: routine(
      'Hormone treatment or a lack of carrier protein can raise it. In women, polycystic ovary syndrome is a common reason.',
      'Mention any hormones you take.',
    ),
  },
  bioavailableTestosterone: {
    about: 'This is the part of your testosterone that your tissues can readily use.',
    low: routine(
      'It falls with age and illness, and when more is tied to carrier protein.',
      'A repeat test early in the morning tells more.',
    ),
    high: routine(
      'Hormone treatment is a common reason. In women, it can go with acne or extra hair growth.',
      'Mention any hormones you take.',
    ),
  },
  shbg: {
    about: 'SHBG is a protein that carries sex hormones and limits how much is free to act.',
    low: routine(
      'Extra weight, high insulin and a slow thyroid can lower it.',
      'It is best read with your testosterone.',
    ),
    high: routine(
      'Oestrogen, age, a fast thyroid and liver trouble can raise it.',
      'It is best read with your testosterone.',
    ),
  },
  freeAndrogenIndex: {
    about: 'This is an estimate of how much of your testosterone is free to act.',
    low: routine(
      'It falls when there is little testosterone or a lot of carrier protein. In women, this rarely matters.',
    ),
    high: routine(
      'Hormone treatment or a lack of carrier protein can raise it. In women, polycystic ovary syndrome is a common reason.',
    ),
  },
  estradiol: {
    about: 'Oestradiol is the main oestrogen. It matters for fertility and bone strength.',
    low: routine(
      'Low body weight and very hard training can lower it. In women, it is low early in the cycle and after the menopause.',
    ),
    high: routine(
      'Hormone treatment and extra weight can raise it. In women, it peaks in the middle of the cycle and in pregnancy.',
    ),
    caveat: 'In women, the right range depends on the day of the cycle.',
  },
  progesterone: {
    about: 'Progesterone is a sex hormone, best known for getting the womb ready for pregnancy.',
    low: routine(
      'The level depends a great deal on timing. In women, it is low before an egg is released and after the menopause. In men, a low level is expected.',
    ),
    high: routine(
      'Hormone treatment can raise it, and less often the adrenal glands do. In women, it rises after an egg is released and in pregnancy.',
    ),
    caveat: 'In women, the right range depends on the day of the cycle.',
  },
  hydroxyprogesterone: {
    about: 'This is a building block that your adrenal glands use to make cortisol.',
    low: harmless('This is rarely a concern, and is expected with steroid medicine.'),
    high: routine(
      'It can point to an adrenal trait that runs in families. In women, it also rises late in the cycle.',
      'A repeat test early in the morning tells more.',
    ),
  },
  fsh: {
    about: 'FSH is a signal from your brain that helps eggs or sperm to grow.',
    low: routine(
      'Hormone medicines, stress, low weight and hard training can lower it. Less often, the gland that makes it is slow.',
    ),
    high: routine(
      'The brain sends more when the sex glands respond less. In women, this is a natural part of the menopause.',
    ),
    caveat: 'In women, the right range depends on the day of the cycle.',
  },
  lh: {
    about: 'LH is a signal from your brain that tells the body to make sex hormones.',
    low: routine(
      'Hormone medicines, stress, low weight and hard training can lower it.',
      'It is best read with your other sex hormones.',
    ),
    high: routine(
      'The brain sends more when the sex glands respond less. In women, it also peaks mid-cycle and stays high after the menopause.',
      'It is best read with your other sex hormones.',
    ),
    caveat: 'In women, the right range depends on the day of the cycle.',
  },
  prolactin: {
    about: 'Prolactin is a hormone from a gland under the brain. Its main job is to start breast milk.',
    low: harmless('This is rarely a concern on its own. Some medicines lower it.'),
    high: routine(
      'Stress, even from the needle, often raises it. So do some medicines, a slow thyroid, or a small benign growth in the gland.',
      'A calm repeat test is the usual first step. Mention headaches or changes in your sight.',
    ),
  },
  prolactinMass: {
    about:
      'Prolactin is the hormone that starts breast milk. Everyone makes some, in a gland under the brain.',
    low: harmless('This is rarely a concern on its own. Some medicines lower it.'),
    high: routine(
      'Stress, even from the needle, often raises it. So do some medicines, a slow thyroid, or a small benign growth in the gland.',
      'A calm repeat test is the usual first step. Mention headaches or changes in your sight.',
    ),
  },
  amh: {
    about: 'AMH gives a rough idea of how many eggs are left in the ovaries.',
    low: routine(
      'It falls with age, and the pill can lower it. It does not show egg quality, or whether you can get pregnant.',
      'Talk it over if you hope to have children.',
    ),
    high: routine(
      'It means there are many small egg sacs, as is often seen with polycystic ovaries.',
      'Mention it if your periods are not regular.',
    ),
  },
  hcg: {
    about: 'hCG is the hormone that pregnancy tests look for.',
    low: routine(
      'Little or none is expected outside pregnancy. In a pregnancy, the dates may be earlier than thought, or it may not be growing as hoped.',
      'If you could be pregnant, get care at once for belly pain or bleeding.',
    ),
    high: soon(
      'In women, pregnancy is by far the most common reason. Some fertility medicines raise it, and rarely a growth does.',
      'Get care at once if you have belly pain or bleeding.',
    ),
  },
  androstenedione: {
    about: 'This is a hormone that your body turns into testosterone and oestrogen.',
    low: routine('It falls with age and with steroid medicine. On its own, it rarely matters.'),
    high: routine(
      'Busy adrenal glands or some supplements can raise it. In women, polycystic ovary syndrome is a common reason.',
    ),
  },
} satisfies PanelWords;
