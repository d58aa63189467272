/** Each symptom or mishap that a rule asks about, with the ways in which patients write it. */
export const SYMPTOMS = {
  'thirst or weight loss':
    /thirst|polyuria|polydipsia|(?:losing|lost) weight|weight loss(?! (?:surgery|jab|inj|med))/,
  'an overdose': /overdose|too many (?:tablets|pills)|poisoning/,
  'numbness or poor balance': /\bnumb(?!er)|tingl|pins and needles|unstead|poor balance|para?esthes/,
  fever: /(?<!hay ?|glandular |rheumatic )fever|febrile|high temperature|rigors|sore throat/,
  'chest pain or breathlessness':
    /chest (?:pain|tight|pressure)|breathless|dyspno?ea|\bsob\b|short(?:ness)? of breath/,
  'chest pain': /chest (?:pain|tight|pressure)/,
  confusion: /confus(?!ed (?:about|by))|deliri|disorient|very drowsy|hard to wake/,
  'a head injury': /(?:hit|banged|knocked) (?:my |the )?head|head injury|knock to the head/,
  'belly pain': /(?:belly|tummy|stomach|abdominal|pelvic)(?: or shoulder)? (?:pain|ache)|spotting/,
  'a headache or changed sight':
    /(?<!(?:tension|cluster|migraine|chronic) )headache|jaw pain|scalp (?:pain|tender)|(?:sore|tender) scalp|(?:blurred|double|loss of) (?:vision|sight)/,
  'sickness or diarrhoea': /vomit|diarrh|gastroenteritis|(?:stomach|tummy) bug|hyperemesis|being sick/,
  bleeding: /(?<!(?:menstrual|period) )bleed(?!ing disorder)|black stool|bruis|mela?ena/,
  'bleeding in the gut':
    /(?:black|tarry)[a-z ]* (?:stool|poo)|mela?ena|(?:vomit[a-z]*|throwing up) blood|ha?ematemesis/,
  vomiting: /vomit(?![a-z]* blood)|being sick|throwing up/,
  'strong belly pain':
    /(?:strong|severe|bad|terrible)[a-z ]* (?:belly|tummy|stomach|abdominal|epigastric) (?:pain|ache)/,
  'pain over a kidney': /(?:loin|flank|kidney) pain|pyelonephritis/,
  'breathlessness at rest': /(?:breathless(?:ness)?|of breath|dyspno?ea|\bsob) at rest/,
  fainting: /\bfaint(?![a-z ]* line)|collapse|syncope|(?:pass|black)[a-z]* ?out/,
  'a hot joint': /\bhot[a-z ]* (?:joint|knee|hip|ankle|elbow|wrist|shoulder)/,
  palpitations: /palpitation/,
  'a seizure': /\b(?:a|first|new) (?:seizure|convulsion)\b(?! disorder)|had a fit\b(?! test)/,
  shaking: /(?<!(?:essential|slight|mild|fine) )tremor|\bshak[iy]/,
  'dark urine': /(?:dark|brown|cola)[a-z -]* (?:urine|pee)|urine (?:is|turns|has turned) (?:dark|brown)/,
  'little urine': /(?:little|\bless|hardly any)(?: or no)? urine|oliguria|anuria/,
} as const;

const LONG_AGO =
  /\b(?:(?:years?|months) ago|last year|as a (?:child|baby|kid|teen)|childhood)|^(?:previous|past|prior|old|history of)\b/;
const STILL_THERE =
  /\b(?:now|still|again|since|started|began|today|yesterday|night|morning|hours?|days?|weeks?|month)\b/;
const YEAR = /\b(?:19|20)\d\d\b(?! ?(?:m[gl]|units))/;

/** Whether a clause puts its symptoms in the past. Last year's figure doesn't, since that can be days ago. */
function isOver(clause: string, sampleYear: number): boolean {
  const isDated = Number(YEAR.exec(clause)?.[0]) < sampleYear - 1;
  return (isDated || LONG_AGO.test(clause)) && !STILL_THERE.test(clause);
}

/** What a clause says of the present: of "stent in 2019 and chest pain", the pain. */
export function currentIn(clause: string, sampleYear: number): string[] {
  const parts = isOver(clause, sampleYear) ? clause.split(' and ') : [clause];
  return parts.filter((part) => !isOver(part, sampleYear));
}
