import { describe, expect, it } from 'vitest';

import { PATTERNS } from '.';
import { describeRules, timingsIn } from '..';
import { gradeOf } from '../../test/readingGrade';
import { DANGERS } from '../bands/dangers';
import { SOURCES } from '../rules/sources';

const textOf = ({ lead, notes = [], next }) => [lead, ...notes.map(({ text }) => text), next].join(' ');
const idsWhere = (isFaulty) => PATTERNS.filter(isFaulty).map(({ id }) => id);

describe('the patterns', () => {
  it('each have an id of their own', () => {
    expect(new Set(PATTERNS.map(({ id }) => id)).size).toBe(PATTERNS.length);
  });

  it('leave the timing to the report’s urgency', () => {
    expect(
      idsWhere((pattern) => timingsIn(`${textOf(pattern)} ${pattern.warning ?? ''}`).length > 0),
    ).toEqual([]);
  });

  it('never tell anyone to start, stop or change a medicine, and make no diagnosis', () => {
    const overreach =
      /(?:^|\. )(?:Start|Stop|Skip|Hold|Take(?! your temp)|Increase|Reduce|Lower|Raise|Double|Halve|You (?:have|suffer))\b|you (?:should|must)|diagnos/;
    expect(idsWhere((pattern) => overreach.test(textOf(pattern)))).toEqual([]);
    expect(DANGERS.filter(({ risk, step }) => overreach.test(`${risk} ${step}`))).toEqual([]);
  });

  it('give a question for the doctor unless they only reassure', () => {
    expect(idsWhere(({ ask, settlesAs }) => ask.length === 0 && settlesAs !== 'none')).toEqual([]);
  });

  it('read at a school grade of 8 or lower', () => {
    expect(idsWhere((pattern) => gradeOf(textOf(pattern)) > 8)).toEqual([]);
  });

  it('are all printed for sign-off, each with its source', () => {
    const sections = describeRules().split('\n### ');
    const isPrinted = ({ id, on, lead, source = 'practice' }) =>
      sections.some((section) =>
        [`[${id}]`, on.text, lead, SOURCES[source].name].every((part) => section.includes(part)),
      );
    expect(idsWhere((pattern) => !isPrinted(pattern))).toEqual([]);
  });
});
