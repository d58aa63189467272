// Advice is written to an adult, as "you". A child's is read by whoever cares for them.

const UNDER_YEARS = { baby: 2, child: 13, driving: 16 };

const DRIVING = /, and (?:don’t drive yourself|test before you drive)| Do(?:n’t| not) drive\./g;
const ADULT_LIFE =
  /(?<=Avoid )alcohol and | ?(?:Avoid (?:sex|alcohol(?! and))|If you (?:drink|could be pregnant|have had prostate)|[A-Z][^.]* you [^.]*(?:pregnant|have children|cut down))[^.]*\./g;
/** What the patient is told to do with their own body. */
const SELF_CARE =
  /^(?:Avoid|Drink|Rest|Sit|Lie|Get (?=warm)|Keep (?=away|eating|sipping)|Have (?=a sugary))\b/;

/** Here "you" and "I" are the reader. Words in quotes are a laboratory's. */
const NOT_THE_PATIENT =
  /“[^”]*”|you (?:said|listed|describe|call|agree|can(?=\.)|can’t reach)|(?:tells?|shows|gave|(?<!stay )with) you\b|(?:my|your) (?:baby|notes)|I (?:do|call|report|change)\b/;
const MENTION = new RegExp(
  String.raw`(${NOT_THE_PATIENT.source})|\b(?:you(?:rself|rs?)?|my|me|I(?= .*\?$))\b`,
  'gi',
);
const BEFORE_OBJECT =
  /\b(?:make|leave|left|helps?|protects?|suits?|giving|checks|sees|get|for|to|in|like|with|weigh) $/i;
const BEFORE_BARE_VERB = /\b(?:does|can|could|should|will|would) $/i;
/** The verbs that follow a subject, as in "you are sick, breathe fast or feel drowsy". */
const VERB =
  /(?<=^ (?:still |often )?|, |\b(?:or|and) )(?:are|were|have|absorb|bleed|breathe(?= fast)|bruise|carry|cough|drink|eat|faint(?! during)|fall|feel|find|get(?! care)|go(?= back)|hope|keep|lose|meet|need|pass|plan|react|see|start|take|travel|use|vomit)\b/g;
const IRREGULAR: Readonly<Record<string, string>> = {
  are: 'is',
  were: 'was',
  have: 'has',
  carry: 'carries',
  go: 'goes',
  pass: 'passes',
};

export function isYoung(ageYears: number | null, stage: keyof typeof UNDER_YEARS): boolean {
  return (ageYears ?? Infinity) < UNDER_YEARS[stage];
}

function pronounFor(word: string, before: string): string {
  if (/^(?:my|your)$/i.test(word)) return 'their';
  if (word === 'yours') return 'theirs';
  return word === 'me' || BEFORE_OBJECT.test(before) ? 'them' : 'they';
}

/** The first mention names the child, and the others are "they". */
function about(noun: string, written: string): string {
  const sentence = written
    .replace(SELF_CARE, (verb) => `Help you ${verb.toLowerCase()}`)
    .replace(/\bdo(?= I (?!call))/i, '$&es');
  const first = [...sentence.matchAll(MENTION)].find(([, kept]) => !kept);
  if (!first) return written;

  const [word, before] = [first[0], sentence.slice(0, first.index)];
  const pronoun = pronounFor(word, before);
  const name = `${/^y/i.test(word) ? `${word.charAt(0)}our` : 'my'} ${noun}${pronoun.startsWith('their') ? '’s' : ''}`;
  const rest = sentence.slice(first.index + word.length);
  const agrees = pronoun === 'they' && !BEFORE_BARE_VERB.test(before);
  const after = agrees ? rest.replace(VERB, (verb) => IRREGULAR[verb] ?? `${verb}s`) : rest;
  return `${before}${name}${after.replace(MENTION, (each, kept?: string, at?: number) => kept ?? pronounFor(each, after.slice(0, at)))}`;
}

/** A text for an adult as it is told about a patient of this age: "if you faint" becomes "if your child faints". */
export function inVoiceFor(ageYears: number | null, text: string): string {
  if (!isYoung(ageYears, 'driving')) return text;
  const onFoot = text.replace(DRIVING, '');
  if (!isYoung(ageYears, 'child')) return onFoot;
  const noun = isYoung(ageYears, 'baby') ? 'baby' : 'child';
  return onFoot
    .replace(ADULT_LIFE, '')
    .trim()
    .replace(/\S.*?(?:[.?](?=\s|$)|$)/gm, (sentence) => about(noun, sentence));
}
