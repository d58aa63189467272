import { harmless, soon, type PanelWords } from '../meaning';

export const KIDNEY_WORDS = {
  creatinine: {
    about: 'Creatinine is a waste from your muscles. Your kidneys clear it from the blood.',
    low: harmless('This mostly reflects a smaller build or less muscle, and is rarely a problem.'),
    high: soon(
      'Drinking too little, large muscles, a meaty meal or creatine powder can raise it. It can also mean the kidneys are filtering more slowly.',
      'Ask about a repeat test, and mention any painkillers you take.',
    ),
  },
  egfr: {
    about: 'eGFR is an estimate of how fast your kidneys filter your blood.',
    low: soon(
      'It falls slowly with age, and can dip when you are ill or short of fluid. If it stays low for months, it can be a sign of kidney disease.',
      'A repeat test and a urine test for protein tell more.',
    ),
    high: harmless(
      'Fast filtering is rarely a concern. The estimate also runs high in people with little muscle.',
    ),
  },
  egfrCkdEpi: {
    about: 'This estimates how fast your kidneys filter blood, from your creatinine, age and sex.',
    low: soon(
      'It falls slowly with age, and can dip when you are ill or short of fluid. If it stays low for months, it can be a sign of kidney disease.',
      'A repeat test and a urine test for protein tell more.',
    ),
    high: harmless(
      'Fast filtering is rarely a concern. The estimate also runs high in people with little muscle.',
    ),
  },
  egfrCkdEpi2021: {
    about: 'This estimates how fast your kidneys filter blood, using a recent formula.',
    low: soon(
      'It falls slowly with age, and can dip when you are ill or short of fluid. If it stays low for months, it can be a sign of kidney disease.',
      'A repeat test and a urine test for protein tell more.',
    ),
    high: harmless(
      'Fast filtering is rarely a concern. The estimate also runs high in people with little muscle.',
    ),
  },
  egfrMdrd: {
    about: 'This estimates how fast your kidneys filter blood, using an older formula.',
    low: soon(
      'This formula can read low in healthy people. A result that stays low for months can be a sign of kidney disease.',
      'A repeat test and a urine test for protein tell more.',
    ),
    high: harmless('This formula is not exact for healthy kidneys, so a high figure is rarely a concern.'),
  },
  egfrCystatin: {
    about: 'This estimates how fast your kidneys filter blood, in a way that does not depend on muscle.',
    low: soon(
      'It falls with age, and steroids or smoking can make it read low. If it stays low for months, it can be a sign of kidney disease.',
      'A repeat test and a urine test for protein tell more.',
    ),
    high: harmless('Fast filtering is rarely a concern on its own.'),
  },
  egfrNonBlack: {
    about:
      'This estimates how fast your kidneys filter blood. It is one of two figures from an older formula that took race into account.',
    low: soon(
      'It falls with age, and can dip when you are short of fluid. If it stays low for months, it can be a sign of kidney disease.',
      'Ask about a repeat test with the current formula.',
    ),
    high: harmless('Fast filtering is rarely a concern on its own.'),
  },
  egfrBlack: {
    about:
      'This estimates how fast your kidneys filter blood. It adds a factor for race, which experts no longer advise.',
    low: soon(
      'It falls with age, and can dip when you are short of fluid. If it stays low for months, it can be a sign of kidney disease.',
      'Ask about a repeat test with the current formula.',
    ),
    high: harmless('This formula tends to read high, so it is rarely a concern.'),
  },
} satisfies PanelWords;
