import { act, fireEvent, screen } from 'expo-router/testing-library';

import { receiveFromServer, signInForTest } from '../../../../test/account';
import { aBiomarker, aReadyResult } from '../../../../test/labResults';
import { idOf } from '../../../../test/testDevice';
import { launchApp, settle } from '../../../../test/wholeApp';
import { currentAccount } from '@/state/sessionStore';

const RESULT_URL = `/labs/${idOf(1)}`;
const SODIUM = aBiomarker({ id: idOf(102), name: 'Sodium', analyte: null, flag: 'normal' });
const FINDING = {
  id: 'glucose-raised',
  title: 'Raised blood sugar',
  rows: [1],
  outlook: 'A repeat test shows whether this was a one-off.',
  questions: ['Do I need a test for diabetes?'],
  restsOn: [],
};
const step = (type, title, inDays) => ({
  id: type,
  text: `${title}.`,
  plan: { type, title, inDays, trendKeys: [] },
});
const interpreted = (overrides = {}) =>
  aReadyResult({
    urgency: 'routine',
    advice: 'Talk this over with your doctor at a routine visit.',
    warningSigns: [],
    findings: [FINDING],
    nextSteps: [step('doctor_visit', 'Talk it over', 14), step('examination', 'Retest glucose', 84)],
    calculated: [{ id: 'egfr', name: 'eGFR', result: '84 mL/min', note: 'From your creatinine.' }],
    biomarkers: [SODIUM, aBiomarker()],
    ...overrides,
  });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z'), advanceTimers: true });
  await signInForTest();
});

it('leads with the urgency, the meaning and the next steps, and groups the rows by finding', async () => {
  await receiveFromServer('lab-results', [interpreted()]);
  await launchApp(RESULT_URL);

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    ...['Your results', 'Worth a talk, with no hurry', 'What it means', 'Next steps'],
    ...['Raised blood sugar', 'Glucose', 'Other tests', 'Sodium'],
  ]);
  await press(/Calculated from your results/);
  expect(screen.getByText('eGFR: 84 mL/min')).toBeOnTheScreen();
});

it.each([
  ['No action needed', []],
  ['Nothing urgent was found', ['Your notes mention chest pain.']],
])('says "%s" of a calm report with the warning signs %j', async (title, warningSigns) => {
  await receiveFromServer('lab-results', [interpreted({ urgency: 'none', warningSigns })]);
  await launchApp(RESULT_URL);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it('makes each next step a plan item in one tap, under one goal', async () => {
  await receiveFromServer('lab-results', [interpreted()]);
  await launchApp(RESULT_URL);

  await press('Add to plan: Talk it over');
  await press('Add to plan: Retest glucose');

  const { records } = currentAccount();
  expect(records.list('goals')).toHaveLength(1);
  expect(
    records
      .list('plan-items')
      .map(({ type, endDate }) => `${type} ${endDate}`)
      .sort(),
  ).toEqual(['doctor_visit 2027-01-19', 'examination 2027-03-30']);
  expect(screen.getByText('Planned for 30 Mar 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Add to plan')).toBeNull();
});

it('dates urgent advice that is read months later', async () => {
  await receiveFromServer('lab-results', [
    interpreted({ urgency: 'today', reviewedAt: '2026-09-01T12:00:00.000Z' }),
  ]);
  await launchApp(RESULT_URL);

  expect(screen.getByText('Contact a clinician today')).toBeOnTheScreen();
  expect(screen.getByText(/This advice is from 1 Sep 2026/)).toBeOnTheScreen();
});

it('stops telling a change once the earlier result is amended, and says so where the summary rests on it', async () => {
  const restsOn = [{ sampleDate: '2026-03-02', trendKey: 'glucose', value: 9.9 }];
  const findings = [
    { ...FINDING, restsOn, change: 'Your level of glucose has improved.' },
    { ...FINDING, restsOn, id: 'about-the-change', rows: [] },
  ];
  const earlier = (value, updatedAt) =>
    aReadyResult({ id: idOf(2), sampleDate: '2026-03-02', updatedAt, biomarkers: [aBiomarker({ value })] });
  await receiveFromServer('lab-results', [
    interpreted({ findings }),
    earlier(9.9, '2026-03-03T12:00:00.000Z'),
  ]);
  await launchApp(RESULT_URL);
  expect(screen.getByText(/has improved/)).toBeOnTheScreen();
  expect(screen.queryByText(/has since been changed/)).toBeNull();

  await act(() => receiveFromServer('lab-results', [earlier(5.2, '2027-01-06T08:00:00.000Z')]));
  await settle();

  expect(screen.getByText(/^Up 1.9 mmol\/L/)).toBeOnTheScreen();
  expect(screen.queryByText(/has improved/)).toBeNull();
  expect(screen.getByText(/has since been changed/)).toBeOnTheScreen();
});
