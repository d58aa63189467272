import { fireEvent, screen, within } from 'expo-router/testing-library';

import { receiveFromServer, signInForTest } from '../../../test/account';
import { aBiomarker, aReadyResult } from '../../../test/labResults';
import { syncStore } from '../../../test/memorySyncStore';
import { idOf } from '../../../test/testDevice';
import { launchApp, settle } from '../../../test/wholeApp';

const RESULT_URL = `/labs/${idOf(1)}`;
const CRITICAL = aBiomarker({ id: idOf(102), name: 'Potassium', analyte: null, critical: true });
const UNRATED = aBiomarker({
  id: idOf(103),
  name: 'Zonulin',
  analyte: null,
  refLow: null,
  refHigh: null,
  flag: null,
});
const IN_REVIEW = aReadyResult({ status: 'in_review', biomarkers: undefined, reviewedAt: undefined });

const card = (name: string) => within(screen.getByLabelText(name));

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z'), advanceTimers: true });
  await signInForTest();
});

describe('a ready result', () => {
  it('shows critical values first, with the call to contact a clinician and the disclaimer', async () => {
    await receiveFromServer('lab-results', [aReadyResult({ biomarkers: [UNRATED, aBiomarker(), CRITICAL] })]);

    await launchApp(RESULT_URL);

    const names = screen.getAllByRole('heading', { name: /Potassium|Glucose|Zonulin/ });
    expect(names.map(({ props }) => props.children)).toEqual(['Potassium', 'Glucose', 'Zonulin']);
    expect(screen.getByText('Get medical help now')).toBeOnTheScreen();
    expect(screen.getByText('Information only, not a diagnosis')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-04', /\. Call your doctor/],
    ['2014-02-10', /from 10 Feb 2014\. Unless a clinician has already acted on it, call your doctor/],
  ])('words the call for a critical sample of %s by its age', async (sampleDate, advice) => {
    await receiveFromServer('lab-results', [aReadyResult({ sampleDate, biomarkers: [CRITICAL] })]);

    await launchApp(RESULT_URL);

    expect(screen.getByText(advice)).toBeOnTheScreen();
  });

  it('says that a row has no range, and draws no bar for it', async () => {
    await receiveFromServer('lab-results', [aReadyResult({ biomarkers: [UNRATED, aBiomarker()] })]);

    await launchApp(RESULT_URL);

    const barOf = (name: string) => card(name).queryByTestId('range-bar', { includeHiddenElements: true });
    expect(card('Zonulin').getByText('No range given')).toBeOnTheScreen();
    expect(barOf('Zonulin')).toBeNull();
    expect(barOf('Glucose')).not.toBeNull();
  });

  it('tells the change since the sample before it, and not since a later one', async () => {
    const other = (number: number, sampleDate: string, value: number) =>
      aReadyResult({ id: idOf(number), sampleDate, biomarkers: [aBiomarker({ value })] });
    await receiveFromServer('lab-results', [
      aReadyResult(),
      other(2, '2027-01-05', 9),
      other(3, '2026-03-02', 6.2),
    ]);

    await launchApp(RESULT_URL);

    expect(card('Glucose').getByRole('link')).toHaveTextContent(/Up 0.9 mmol\/L since 2 Mar 2026/);
  });
});

describe('Today', () => {
  it('announces a ready result until it has been opened, across restarts', async () => {
    await receiveFromServer('lab-results', [aReadyResult()]);
    await launchApp('/');
    expect(screen.getByText('Your lab result is ready')).toBeOnTheScreen();

    await press('Open result');
    screen.unmount();
    await launchApp('/');

    expect(screen.queryByText('Your lab result is ready')).toBeNull();
  });

  it('puts a critical value before other news, and lets nobody dismiss it', async () => {
    await receiveFromServer('lab-results', [
      aReadyResult(),
      aReadyResult({ id: idOf(2), biomarkers: [CRITICAL] }),
    ]);

    await launchApp('/');

    expect(screen.getByText('Get medical help now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });
});

describe('a result that a restored server no longer has', () => {
  it('says so in place of its status, and can be sent again', async () => {
    const restore = syncStore.backUp();
    await receiveFromServer('lab-results', [IN_REVIEW]);
    restore();
    const resent = {
      ...IN_REVIEW,
      status: 'pending',
      updatedAt: '2027-01-06T09:00:00.000Z',
      alreadyUploaded: false,
    };
    await launchApp(RESULT_URL, { '/lab-results': resent });
    expect(screen.getByText('The server no longer has this result')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Status')).toBeNull();

    syncStore.publish('lab-results', resent);
    await press('Send it again');

    expect(screen.getByLabelText(/^Pending: now/)).toBeOnTheScreen();
  });
});

describe('the upload form', () => {
  it('asks for a file, and takes the sample date as printed', async () => {
    await launchApp('/labs/upload');

    await press('Upload');

    expect(screen.getByText('Add the report as a PDF or as photos.')).toBeOnTheScreen();
    await press(/^Add details/);
    expect(screen.getByRole('checkbox', { name: 'As printed' })).toBeChecked();
  });
});
