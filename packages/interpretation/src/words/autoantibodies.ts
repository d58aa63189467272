import { harmless, routine, soon, type PanelWords } from '../meaning';

export const AUTOANTIBODIES_WORDS = {
  rheumatoidFactor: {
    about: 'Rheumatoid factor is an antibody that is linked to some kinds of arthritis.',
    negative: harmless('Having little or none is the usual result, though it can’t rule out arthritis.'),
    positive: routine(
      'It is seen in rheumatoid arthritis, but also with infections and in many healthy older people.',
      'Mention any swollen joints or stiff mornings.',
    ),
  },
  antiCcp: {
    about: 'Anti-CCP is an antibody that is closely linked to rheumatoid arthritis.',
    negative: harmless('Having little or none is the usual result, though it can’t rule out arthritis.'),
    positive: soon(
      'It makes rheumatoid arthritis more likely, now or later. Early care protects the joints well.',
      'Mention any swollen joints or stiff mornings.',
    ),
  },
  ana: {
    about: 'ANA are antibodies that react to your body’s own cells.',
    negative: harmless('This makes lupus and related conditions less likely.'),
    positive: routine(
      'Many healthy people have them, more so with age. They matter mainly when there are symptoms too.',
      'Mention any rash, sore joints or dry eyes.',
    ),
  },
  antiDsDna: {
    about: 'This antibody is used to look for lupus, and to follow it over time.',
    negative: harmless('Having little or none is the usual result.'),
    positive: soon(
      'It is linked to lupus, though small amounts can be found without it.',
      'Mention any rash, sore joints or swollen legs.',
    ),
  },
  ttgIga: {
    about: 'This antibody shows whether your immune system reacts to gluten.',
    negative: harmless('This makes coeliac disease less likely, as long as you were eating gluten.'),
    positive: soon(
      'It can be a sign of coeliac disease, which needs to be confirmed.',
      'Don’t cut out gluten yet, as that can hide it in the next tests.',
    ),
  },
  endomysialIga: {
    about: 'This antibody test is used to confirm a reaction to gluten.',
    negative: harmless('This makes coeliac disease less likely, as long as you were eating gluten.'),
    positive: soon(
      'It is closely linked to coeliac disease.',
      'Don’t cut out gluten yet, as that can hide it in the next tests.',
    ),
  },
  cardiolipinIgg: {
    about: 'This is a long-lasting antibody that can make blood clot more easily.',
    negative: harmless('Having little or none is the usual result.'),
    positive: routine(
      'It can appear for a while after an infection. It matters if it is still there three months later.',
      'Mention any past clots or lost pregnancies.',
    ),
  },
  cardiolipinIgm: {
    about: 'This is an early type of antibody that can make blood clot more easily.',
    negative: harmless('Having little or none is the usual result.'),
    positive: routine(
      'It often appears for a while after an infection. It matters if it is still there three months later.',
      'Mention any past clots or lost pregnancies.',
    ),
  },
  cAnca: {
    about: 'ANCA are antibodies against your own white blood cells.',
    negative: harmless('Having little or none is the usual result.'),
    positive: soon(
      'It is linked to vasculitis, in which small blood vessels are inflamed. Other illnesses can cause it too.',
      'Get care at once if you cough up blood or your urine turns dark.',
    ),
  },
  pAnca: {
    about: 'This is one pattern of antibody against your own white blood cells.',
    negative: harmless('Having little or none is the usual result.'),
    positive: soon(
      'It is linked to vasculitis, in which small blood vessels are inflamed. Other illnesses can cause it too.',
      'Get care at once if you cough up blood or your urine turns dark.',
    ),
  },
  mpoAntibodies: {
    about: 'These antibodies react to MPO, an enzyme in your white blood cells.',
    negative: harmless('Having little or none is the usual result.'),
    positive: soon(
      'It is linked to vasculitis, in which small blood vessels are inflamed. Other illnesses can cause it too.',
      'Get care at once if you cough up blood or your urine turns dark.',
    ),
  },
  pr3Antibodies: {
    about: 'These antibodies react to PR3, an enzyme in your white blood cells.',
    negative: harmless('Having little or none is the usual result.'),
    positive: soon(
      'It is linked to vasculitis, in which small blood vessels are inflamed. Other illnesses can cause it too.',
      'Get care at once if you cough up blood or your urine turns dark.',
    ),
  },
  mitochondrialAntibodies: {
    about: 'These antibodies are linked to an immune condition of the small bile ducts.',
    negative: harmless('Having little or none is the usual result.'),
    positive: routine(
      'They are seen in primary biliary cholangitis, which treatment slows well.',
      'They need to be read with your liver tests.',
    ),
  },
  smoothMuscleAntibodies: {
    about: 'These antibodies are linked to an immune condition of the liver.',
    negative: harmless('Having little or none is the usual result.'),
    positive: routine(
      'They are seen in autoimmune hepatitis, and for a while after a virus.',
      'They need to be read with your liver tests.',
    ),
  },
  gadAntibodies: {
    about: 'These antibodies react to the cells that make insulin.',
    negative: harmless('Having little or none is the usual result.'),
    positive: soon(
      'They are seen in type 1 diabetes, which can also start slowly in adults.',
      'They need to be read with your blood sugar.',
    ),
  },
  intrinsicFactorAntibodies: {
    about: 'These antibodies keep the gut from taking up vitamin B12.',
    negative: harmless('None were found, though this test misses some cases.'),
    positive: routine(
      'They are seen in pernicious anaemia, which B12 injections treat well.',
      'They need to be read with your B12.',
    ),
  },
} satisfies PanelWords;
