import { harmless, routine, soon, type PanelWords } from '../meaning';

export const URINE_MICROSCOPY_WORDS = {
  urineWhiteCells: {
    about: 'This is how many white blood cells were seen in your urine under a microscope.',
    low: harmless('Few or none is the usual finding.'),
    high: routine(
      'A urine infection is the most common reason. Cells from the skin can also get into the sample.',
      'Get care the same day if you have burning, a fever or back pain.',
    ),
  },
  urineWhiteCellCount: {
    about: 'This counts the white blood cells in a set amount of your urine.',
    low: harmless('Few or none is the usual finding.'),
    high: routine(
      'They gather when the bladder or kidneys are irritated, most often by an infection.',
      'Get care the same day if you have burning, a fever or back pain.',
    ),
  },
  urineRedCells: {
    about: 'This is how many red blood cells were seen in your urine under a microscope.',
    low: harmless('Few or none is the usual finding.'),
    high: routine(
      'An infection, a stone or hard exercise can cause it. In women, a period is a common reason. If it stays, the kidneys and bladder need a check.',
      'Ask about a repeat test.',
    ),
  },
  urineRedCellCount: {
    about: 'This counts the red blood cells in a set amount of your urine.',
    low: harmless('Few or none is the usual finding.'),
    high: routine(
      'An infection, a stone or hard exercise can cause it. In women, a period is a common reason. If it stays, the kidneys and bladder need a check.',
      'Ask about a repeat test.',
    ),
  },
  epithelialCells: {
    about: 'These are lining cells that are shed into urine all the time.',
    low: harmless('Few of them means the sample was clean.'),
    high: harmless(
      'Many of them mostly means the sample touched the skin. A mid-stream sample avoids this next time.',
    ),
  },
  squamousCells: {
    about: 'These are flat skin cells that get into urine as it leaves the body.',
    low: harmless('Few of them means the sample was clean.'),
    high: harmless(
      'They are harmless, but can blur the other urine results. A mid-stream sample avoids this next time.',
    ),
  },
  urineCasts: {
    about: 'Casts are tiny tube shapes that form inside the kidneys.',
    negative: harmless('Finding none is the usual result.'),
    positive: routine(
      'Clear ones are harmless and common after exercise. Other types can point to kidney trouble.',
      'Ask which type was seen.',
    ),
  },
  hyalineCasts: {
    about: 'Hyaline casts are clear, tube-shaped bits of protein from the kidneys.',
    low: harmless('Few or none is the usual finding.'),
    high: harmless(
      'They are common after exercise, with water tablets, or when you drink little. On their own, they are harmless.',
    ),
  },
  urineCrystals: {
    about: 'Crystals form when the salts in urine settle out.',
    negative: harmless('Finding none is the usual result.'),
    positive: routine(
      'They often form as a sample cools, and most kinds are harmless.',
      'Mention any past kidney stones.',
    ),
  },
  urineBacteria: {
    about: 'This notes whether bacteria were seen in your urine.',
    negative: harmless('Finding none is the usual result.'),
    positive: routine(
      'They often come from the skin during collection. With symptoms, they can point to an infection.',
      'Get care the same day if you have burning, a fever or back pain.',
    ),
  },
  urineYeast: {
    about: 'This notes whether yeast was seen in your urine.',
    negative: harmless('Finding none is the usual result.'),
    positive: routine(
      'It mostly gets in from the skin or from thrush. It is more common with diabetes or after antibiotics.',
      'Mention any itching or burning.',
    ),
  },
  urineMucus: {
    about: 'Mucus coats and protects the tubes that carry urine.',
    negative: harmless('Finding none is fine.'),
    positive: harmless('Some mucus is common, and on its own it is harmless.'),
  },
  urineCulture: {
    about: 'A culture shows whether germs grow from your urine.',
    negative: harmless('This makes a urine infection less likely.'),
    positive: soon(
      'Growth can mean an infection, or germs from the skin. Whether it needs treating depends on your symptoms.',
      'Get care the same day if you have a fever or back pain.',
    ),
  },
  redCellCasts: {
    about: 'These are plugs of red cells that form inside the kidneys.',
    negative: harmless('Having none is the usual result.'),
    positive: soon(
      'They are seen when the kidneys’ filters are inflamed.',
      'They need to be read with your kidney tests.',
    ),
  },
} satisfies PanelWords;
