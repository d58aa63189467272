import { aboveRange, ACUTE_KIDNEY_INJURY, agedFrom, agedUnder, all, any, atLeast, belowRange, between, fell, given, has, high, low, maternal, normal, not, note, over, type Pattern, positive, rose, takes, under, WARNINGS } from '../rules';
import { feverish, inflamed, URINE_BLOOD, URINE_PROTEIN, WHITE_CELLS } from './shared';

const GETTING_WORSE = 'Get care the same day if you have a fever, or feel confused or very unwell.';
const MARKERS = aboveRange('crp', 'esr', 'fibrinogen', 'procalcitonin', 'platelets', 'ferritin');
const INFECTION_ROWS = [
  MARKERS,
  aboveRange(
    ...WHITE_CELLS,
    'bands',
    'bandsPercent',
    'immatureGranulocytes',
    'immatureGranulocytesPercent',
    'monocytes',
  ),
  belowRange('lymphocytes', 'lymphocytesPercent', 'albumin'),
];
const WEAK_DEFENCES = any(
  takes('chemotherapy', 'methotrexate', 'immuneSuppressant', 'biologic', 'transplant', 'lymphocyteLowering'),
  has('no spleen', 'a transplant', 'chemotherapy'),
  agedUnder(0.25),
  maternal,
);
const SETTLING = given(
  fell('crp', { percent: 50, days: 30 }),
  aboveRange('crp'),
  not(feverish, high('procalcitonin'), rose('crp', { percent: 20, days: 30 })),
);

export const INFLAMMATION: readonly Pattern[] = [
  {
    id: 'inflammation-settling',
    title: 'Inflammation is settling',
    on: SETTLING,
    explains: INFECTION_ROWS,
    settlesAs: 'routine',
    lead: 'Your CRP has fallen to {value}, from {was}. That fits an illness that is getting better.',
    notes: [note(atLeast('crp', 100), 'It is still very high.', 'days')],
    next: 'It is followed until you are well.',
    ask: ['Does it need another check?'],
    warning: GETTING_WORSE,
  },
  {
    id: 'serious-infection',
    title: 'Signs of a serious infection',
    on: any(
      atLeast('crp', 100),
      atLeast('procalcitonin', 0.5),
      given(
        atLeast('crp', 50),
        any(atLeast('whiteCells', 15), all(WEAK_DEFENCES, feverish), all(high('whiteCells'), any(WEAK_DEFENCES, has('belly pain')))),
      ),
      given(atLeast('whiteCells', 15), any(feverish, has('belly pain')), not(high('lymphocytes'))),
      given(high('lactate'), any(feverish, atLeast('crp', 50), atLeast('whiteCells', 15))),
    ),
    when: [not(SETTLING)],
    explains: INFECTION_ROWS,
    urgency: 'today',
    lead: 'Your results are those of strong inflammation. This is most often seen with an infection by bacteria, which can turn into sepsis.',
    notes: [
      note(
        any(atLeast('lactate', 2.1), ACUTE_KIDNEY_INJURY, under('platelets', 100)),
        'Your result for {names} is a sign that the body is under strain.',
        'emergency',
      ),
      note(WEAK_DEFENCES, 'An infection can move faster in your situation.'),
    ],
    next: 'You are examined to find the source, and treated if it is an infection.',
    ask: ['Where is it coming from?'],
    warning: WARNINGS.sepsis,
  },
  {
    id: 'vasculitis',
    title: 'Antibodies linked to inflamed blood vessels',
    on: high('cAnca', 'pAnca', 'mpoAntibodies', 'pr3Antibodies'),
    explains: [MARKERS],
    urgency: 'days',
    lead: 'Your ANCA test is positive. This is seen in vasculitis, in which small blood vessels are inflamed, though other illnesses can cause it.',
    notes: [
      note(
        high('creatinine', ...URINE_BLOOD, ...URINE_PROTEIN),
        'Your kidneys are showing signs of harm, which can move fast.',
        'today',
      ),
    ],
    next: 'Your kidneys, urine and lungs are checked, and a specialist is asked.',
    ask: ['Are my kidneys affected?'],
    warning: 'Get emergency care if you cough up blood, are short of breath or pass little urine.',
  },
  {
    id: 'arteritis',
    title: 'Strong inflammation after 50',
    on: any(atLeast('esr', 50), given(high('crp', 'esr'), has('polymyalgia', 'a headache or changed sight'))),
    when: [
      agedFrom(50),
      not(normal('crp')),
      any(has('polymyalgia', 'a headache or changed sight'), not(has('an inflammatory condition'))),
    ],
    explains: [MARKERS],
    urgency: 'days',
    lead: 'Your markers of inflammation are high. Infection is one cause. After 50, this is also seen in polymyalgia rheumatica, with stiff shoulders, and in giant cell arteritis, which can threaten sight.',
    notes: [
      note(
        has('a headache or changed sight'),
        'With the symptoms that you describe, arteritis has to be ruled out quickly.',
        'today',
      ),
    ],
    next: 'You are examined, and more tests look for the cause.',
    ask: ['What is causing the inflammation?'],
    warning: WARNINGS.sight,
  },
  {
    id: 'lupus',
    title: 'Antibodies linked to lupus',
    on: any(high('antiDsDna'), given(low('c3', 'c4'), any(has('lupus'), positive('ana')))),
    explains: [positive('ana'), belowRange('c3', 'c4', 'lymphocytes', 'whiteCells'), aboveRange('esr')],
    urgency: 'days',
    lead: 'Your immune results are those seen in active lupus, in which the immune system attacks the body’s own tissue.',
    notes: [note(high(...URINE_PROTEIN), 'Your urine has protein in it, so the kidneys may be involved.')],
    next: 'Your urine and kidneys are checked, and a rheumatologist is asked.',
    ask: ['Are my kidneys affected?'],
  },
  {
    id: 'rheumatoid',
    title: 'Antibodies linked to arthritis',
    on: any(high('antiCcp'), given(high('rheumatoidFactor'), inflamed)),
    when: [not(has('an inflammatory condition'))],
    explains: [positive('rheumatoidFactor'), MARKERS],
    urgency: 'days',
    lead: 'Your blood has antibodies that are seen in rheumatoid arthritis. With swollen joints or stiff mornings, early treatment protects the joints well.',
    next: 'A rheumatologist examines your joints.',
    ask: ['How soon can I see a rheumatologist?'],
  },
  {
    id: 'weak-ana',
    title: 'A weakly positive ANA',
    on: between('ana', 2, 161),
    when: [not(inflamed, high('antiDsDna', ...URINE_PROTEIN))],
    settlesAs: 'none',
    lead: 'Your ANA is weakly positive. That is common in healthy people, and without symptoms it means little.',
    next: 'It is not usually repeated.',
    ask: ['Does this fit any of my symptoms?'],
  },
  {
    id: 'inflamed-bowel',
    title: 'Signs of an inflamed bowel',
    on: high('calprotectin'),
    explains: [MARKERS],
    lead: 'Your calprotectin is raised, which means that the lining of the gut is inflamed.',
    notes: [
      note(has('inflammatory bowel disease'), 'With Crohn’s disease or colitis, this can mean a flare.'),
      note(
        all(atLeast('calprotectin', 250), not(has('inflammatory bowel disease'))),
        'A level this high is seen in gut infections and in inflammatory bowel disease, such as Crohn’s disease or colitis.',
      ),
      note(under('calprotectin', 250), 'A mild rise often follows a gut infection.'),
      note(
        all(
          has('inflammatory bowel disease'),
          over('crp', 30),
          any(under('haemoglobin', 105), under('albumin', 30), feverish),
        ),
        'Your blood results are those of a severe flare, which is often treated in hospital.',
        'today',
      ),
    ],
    suspects: ['nsaid'],
    seenIn: 'inflammatory bowel disease',
    next: 'A mild rise is repeated. A clear one leads to a gut specialist, and often a camera test (colonoscopy).',
    ask: ['Do I need a colonoscopy?'],
    warning: 'Get care the same day if you have a lot of bloody diarrhoea, a fever or strong belly pain.',
  },
  {
    id: 'inflammation',
    title: 'Signs of inflammation',
    on: any(atLeast('crp', 10), high('esr')),
    explains: INFECTION_ROWS,
    lead: 'Your {name} is raised, which shows inflammation somewhere in the body. It can’t show where. An infection is the most common reason.',
    notes: [
      note(high('whiteCells', 'neutrophils'), 'Your white cells are raised too, which fits.'),
      note(all(high('whiteCells', 'neutrophils'), atLeast('crp', 30)), 'Bacteria may be the cause.', 'days'),
      note(
        has('an inflammatory condition'),
        'It can also mean that your long-term condition is more active.',
      ),
      note(high('platelets', 'ferritin'), 'Inflammation also raises {names} for a while.'),
      note(has('recent surgery'), 'It also rises for a week or two after surgery.'),
      note(
        any(has('gout'), high('uricAcid')),
        'With a hot, sore joint and high uric acid, it is seen in gout.',
      ),
      note(
        all(feverish, WEAK_DEFENCES),
        'With a fever, an infection can move faster in your situation.',
        'today',
      ),
    ],
    next: 'It is read along with your symptoms, and repeated once you are well.',
    ask: ['What could be causing it?'],
    warning: GETTING_WORSE,
    retestWeeks: 4,
  },
];
