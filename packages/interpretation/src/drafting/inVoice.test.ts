import { inVoiceFor } from '@steadwell/domain/text';
import { expect, it } from 'vitest';

import { draftOf, everyText, numberRow } from '../../test/draftRows';
import { DANGERS } from '../bands/dangers';
import { PATTERNS } from '../patterns';
import { WORDS } from '../words';

const highGlucose = numberRow('Glucose', 13, 'mmol/L', [3.5, 7.8]);
const textsIn = (value) => (typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [value]);

it('tells a child’s report to whoever cares for them', () => {
  const text = everyText(draftOf([highGlucose], { ageYears: 9 }));
  expect(text).toMatch(
    /^Speak to a doctor today, even if your child feels well\..*Your child’s sugar level is/s,
  );
  const toTheReader = new Set(text.match(/\byour?\b(?! child)[^.]*/gi));
  expect([...toTheReader]).toEqual(['you can', 'you when you call or go in']);
});

it('tells a childhood report to the adult who uploads it', () => {
  const review = { uploadDate: '2040-01-01', sampleDateConfirmed: true };
  expect(draftOf([highGlucose], { ageYears: 9 }, [], review).summary).toMatch(/^Your sugar level was/);
});

it('has a verb that agrees with “your child” in every sentence of the rules', () => {
  const SUBJECT =
    /(?:^|\. |\b(?:if|when|while|unless|once|until|before|whether|that|what|how|why|than|means|because|or) )(?:your|my) child (?:still |often )?([\w’]+)/gi;
  const verbs = textsIn([PATTERNS, DANGERS, WORDS])
    .filter((text) => typeof text === 'string')
    .flatMap((text) => [...inVoiceFor(8, text).matchAll(SUBJECT)].map(([, verb]) => verb));
  expect(verbs.length).toBeGreaterThan(100);
  expect(verbs.filter((verb) => !/(?:s|ed|ould)$|^(?:had|felt|took|can|may)$/.test(verb))).toEqual([]);
});
