import { aboveRange, agedFrom, agedUnder, all, any, atLeast, atMost, belowRange, child, has, high, inDiabetesCare, lasting, low, maternal, measured, normal, not, note, over, type Pattern, positive, ratioOver, takes, timesLimit, under, WARNINGS } from '../rules';
import { BILIRUBINS, LIVER, LIVER_MEDICINES, notAnaemic, YOUNG_RED_CELLS } from './shared';

const ENZYMES = high('alt', 'ast');
const ENZYME_ROWS = aboveRange('alt', 'ast', 'ggt');
const LOW_FIB4 = any(under('fib4', 1.3), all(agedFrom(65), under('fib4', 2)));
const SCARRING_NOTES = [
  note(LOW_FIB4, 'Your FIB-4 score is {fib4}, which makes liver scarring unlikely.'),
  note(
    all(atMost('fib4', 2.67), not(LOW_FIB4)),
    'Your FIB-4 score is {fib4}, so a test for liver scarring (fibrosis) is worthwhile.',
  ),
  note(
    over('fib4', 2.67),
    'Your FIB-4 score is {fib4}, which is high enough for a specialist to look for liver scarring (fibrosis).',
  ),
];
const METABOLIC = any(
  inDiabetesCare, has('prediabetes', 'extra weight', 'fatty liver'),
  high('triglycerides', 'hba1c'),
);

export const LIVER_PATTERNS: readonly Pattern[] = [
  {
    id: 'gilbert',
    title: 'Raised bilirubin on its own',
    on: aboveRange('bilirubin', 'indirectBilirubin'),
    when: [
      under('bilirubin', 70),
      any(normal('alt', 'ast'), has('Gilbert’s syndrome')),
      notAnaemic,
      not(
        high('alt', 'ast', 'alp', 'ggt', 'ldh', 'inr', ...YOUNG_RED_CELLS),
        low('albumin', 'haptoglobin'),
        ratioOver('directBilirubin', 'bilirubin', 0.35),
        has('liver disease'),
        agedUnder(1),
      ),
    ],
    explains: [aboveRange('directBilirubin')],
    settlesAs: 'none',
    lead: 'Your bilirubin is a little high while your other liver tests are fine. This pattern is seen in Gilbert’s syndrome, a common and harmless trait. Fasting or a cold makes it show more.',
    notes: [
      note(
        all(
          high('bilirubin'),
          not(
            has('Gilbert’s syndrome'),
            lasting(90, 'bilirubin'),
            all(normal('haemoglobin'), measured('directBilirubin', 'indirectBilirubin')),
          ),
        ),
        'One repeat test, with a blood count, can confirm it.',
        'routine',
      ),
    ],
    next: 'It needs no treatment.',
    ask: [],
    source: 'bsgLiver',
  },
  {
    id: 'slow-bile',
    title: 'Bile is draining slowly',
    on: high('alp'),
    when: [
      any(high('ggt', 'directBilirubin'), positive('mitochondrialAntibodies')),
      any(timesLimit(1.5, 'alp'), not(ENZYMES)),
    ],
    explains: [aboveRange(...LIVER, 'mitochondrialAntibodies', 'igm')],
    lead: 'Your ALP is raised, and your other results point to the liver as its source. This pattern is seen when bile drains slowly (cholestasis), from gallstones, a medicine or a condition of the bile ducts.',
    notes: [
      note(
        positive('mitochondrialAntibodies'),
        'Your antibody result is the one seen in primary biliary cholangitis (PBC).',
      ),
      note(
        has('inflammatory bowel disease'),
        'With colitis or Crohn’s disease, the bile ducts can be inflamed too (PSC).',
      ),
      note(high('bilirubin'), 'Your bilirubin is raised too.', 'days'),
      note(has('cancer'), 'With your history, your cancer team needs to check the liver.', 'days'),
    ],
    suspects: LIVER_MEDICINES,
    seenIn: 'a bile duct condition',
    next: 'An ultrasound scan and liver antibody tests usually follow.',
    ask: ['Do I need a scan?'],
    warning: WARNINGS.jaundice,
    source: 'bsgLiver',
  },
  {
    id: 'alcohol-pattern',
    title: 'A liver pattern often linked to alcohol',
    on: high('ast', 'ggt'),
    when: [
      not(child, maternal, high('ck'), takes('carbamazepine', 'phenytoin')),
      any(
        all(high('ggt'), any(high('mcv'), all(high('ast'), ratioOver('ast', 'alt', 1.5)))),
        has('heavy drinking'),
      ),
    ],
    explains: [ENZYME_ROWS, aboveRange('mcv', 'mch', 'ferritin', ...BILIRUBINS), belowRange('platelets')],
    lead: 'Your liver results are in a pattern that is often seen with alcohol, though it has other causes too. If alcohol is the reason, the liver can recover a great deal.',
    notes: [
      ...SCARRING_NOTES,
      note(
        any(high('bilirubin'), low('platelets')),
        'Your result for {names} is a sign of more than mild strain.',
        'days',
      ),
      note(atLeast('bilirubin', 80), 'With jaundice, this is seen in alcoholic hepatitis.', 'today'),
    ],
    next: 'A scan and a repeat test usually follow. If you drink heavily, ask for help to cut down, as a sudden halt can be unsafe.',
    ask: ['Do I need a liver scan?'],
    warning: WARNINGS.jaundice,
    retestWeeks: 8,
    source: 'bsgLiver',
  },
  {
    id: 'liver-fibrosis-risk',
    title: 'A raised score for liver scarring',
    on: any(ENZYMES, low('platelets')),
    when: [over('fib4', 2.67)],
    explains: [ENZYME_ROWS],
    urgency: 'routine',
    lead: 'Your FIB-4 score is {fib4}, from your age, liver enzymes and platelets. A score this high is seen with scarring of the liver (fibrosis), though it can’t prove it.',
    notes: [note(METABOLIC, 'Fatty liver is a common cause.')],
    next: 'A scan of the liver’s stiffness is done, and a liver specialist is asked.',
    ask: ['Can I have a liver stiffness scan?'],
    warning: WARNINGS.jaundice,
    source: 'fib4',
  },
  {
    id: 'fatty-liver',
    title: 'Raised liver enzymes with signs of fat',
    on: ENZYMES,
    when: [METABOLIC, not(takes('retinoid'), timesLimit(5, 'alt', 'ast'), positive('hbsAg', 'hcvLoad'))],
    explains: [ENZYME_ROWS],
    lead: 'Your liver enzymes are raised. Along with extra weight, high blood sugar or high blood fats, this is most often seen in fatty liver. It often improves with weight loss and exercise.',
    notes: SCARRING_NOTES,
    suspects: LIVER_MEDICINES,
    next: 'Other causes are ruled out with blood tests and an ultrasound scan.',
    ask: ['Do I need a liver scan?'],
    retestWeeks: 12,
    source: 'bsgLiver',
  },
  {
    id: 'statin-liver',
    title: 'Mildly raised liver enzymes on a statin',
    on: ENZYMES,
    when: [takes('statin'), not(timesLimit(3, 'alt', 'ast'), high('bilirubin'))],
    explains: [ENZYME_ROWS],
    settlesAs: 'routine',
    lead: 'Your liver enzymes are mildly raised. That is common with {medicine}, and under three times the limit it is not usually a reason to change treatment.',
    next: 'The test is repeated to see that it stays mild.',
    ask: ['When should it be checked again?'],
    retestWeeks: 6,
    source: 'niceLipids',
  },
  {
    id: 'raised-liver-enzymes',
    title: 'Raised liver enzymes',
    on: ENZYMES,
    explains: [ENZYME_ROWS, aboveRange(...BILIRUBINS, 'alp')],
    lead: 'Your liver enzymes are raised, which means that liver cells are irritated. The liver often recovers once the cause is gone.',
    notes: [
      note(not(child, takes('retinoid')), 'Fatty liver, alcohol, medicines and viruses are common reasons.'),
      note(
        all(child, not(takes(...LIVER_MEDICINES), low('caeruloplasmin'))),
        'A recent virus is a common reason.',
      ),
      note(high('bilirubin'), 'Your bilirubin is raised too.', 'days'),
      note(timesLimit(3, 'alt', 'ast'), 'Your level is over three times the limit.', 'days'),
      ...SCARRING_NOTES,
      note(
        low('caeruloplasmin'),
        'Your caeruloplasmin is low, as is seen when copper builds up (Wilson’s disease).',
        'days',
      ),
    ],
    suspects: [...LIVER_MEDICINES, 'statin'],
    next: 'The test is repeated. If it stays high, hepatitis tests and a scan follow.',
    ask: ['Could a medicine or supplement be the cause?'],
    warning: WARNINGS.jaundice,
    retestWeeks: 6,
    source: 'bsgLiver',
  },
  {
    id: 'ggt-from-medicine',
    title: 'A gamma-GT raised by a medicine',
    on: aboveRange('ggt'),
    when: [takes('carbamazepine', 'phenytoin'), not(high('bilirubin'))],
    explains: [aboveRange('alp')],
    settlesAs: 'none',
    lead: 'Your gamma-GT is raised. That is expected with {medicine}, which prompts the liver to make more of this enzyme.',
    next: 'Your usual checks go on as planned.',
    ask: [],
    source: 'bnf',
  },
];
