import { fireEvent, screen } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { reviewApi } from '@/services/api/reviewApi';

import { signInForTest } from '../../../test/account';
import { noConnection } from '../../../test/httpErrors';
import { aReview, aReviewRow } from '../../../test/labResults';
import { idOf } from '../../../test/testDevice';
import { launchApp, settle } from '../../../test/wholeApp';

const DOUBTFUL = aReviewRow({
  id: idOf(102),
  name: 'Urea',
  needsCheck: true,
  checkReasons: ['The print is faint.'],
});

const REVIEW = aReview({
  shared: {
    name: null,
    phone: '555-0142',
    conditions: ['Diabetes'],
    allergies: null,
    dueDate: null,
    pregnancyEndedOn: null,
    targets: [{ trendKey: 'glucose', name: 'Glucose', high: 8, unit: 'mmol/L' }],
    medicines: [
      {
        name: 'Metformin',
        dose: '500 mg',
        schedule: 'Every day',
        startDate: '2026-01-05',
        endDate: null,
        dosesTaken: 21,
        adherencePercent: 75,
      },
    ],
    homeReadings: [
      { metric: 'blood_pressure', value: 142, value2: 91, unit: 'mmHg', takenAt: '2026-03-01T12:00:00.000Z' },
    ],
  },
  thread: [{ id: idOf(9), at: '2026-03-09T10:00:00.000Z', from: 'patient', text: 'Tired lately' }],
  doubts: [{ id: 'row', kind: 'row', rowId: DOUBTFUL.id, message: 'The print is faint.' }],
  sampleDate: '2026-03-09',
  printedDate: '2026-03-02',
  patient: {
    sex: 'female',
    ageYears: 34,
    fasting: false,
    pregnant: true,
    comment: null,
    medicines: ['Iron 65 mg'],
  },
  biomarkers: [aReviewRow(), DOUBTFUL],
});

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

beforeEach(async () => {
  await signInForTest({ role: 'reviewer' });
  await launchApp(`/review/${REVIEW.id}`, {
    [`/lab-results/${REVIEW.id}`]: REVIEW,
    [`/lab-results/${REVIEW.id}/pages/1/crops`]: {},
  });
  await settle();
});

describe('the review screen', () => {
  it('shows what the patient added, a date that differs, and a doubt that blocks approval', () => {
    expect(screen.getByLabelText('Patient')).toHaveTextContent(
      /Female, 34 years, pregnant.*not fasting.*Iron 65 mg/,
    );
    expect(
      screen.getByText(/prints 2 Mar 2026, but the sample date was entered as 9 Mar 2026/),
    ).toBeOnTheScreen();
    expect(screen.getByText('The print is faint.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('shows what the patient shared: conditions, doses really taken, targets, home readings and the comment', () => {
    expect(screen.getByLabelText('Patient')).toHaveTextContent(
      /555-0142.*Diabetes.*Metformin 500 mg.*75% taken.*Glucose up to 8 mmol\/L.*142\/91/,
    );
    expect(screen.getByText('Tired lately')).toBeOnTheScreen();
  });

  it('does not call a change saved that was not', async () => {
    jest.spyOn(reviewApi, 'take').mockRejectedValueOnce(noConnection());

    await press('Confirm: Urea');

    expect(screen.getByText('2 results · Last change not saved')).toBeOnTheScreen();
  });

  it('keeps typed text when it could not be sent, and asks before dropping it', async () => {
    const alert = jest.spyOn(Alert, 'alert');
    await press('Send back');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Page 2 is missing.');

    fireEvent.press(screen.getAllByRole('button', { name: 'Send back' }).at(-1)!);
    await settle();
    await press('Close');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Page 2 is missing.')).toBeOnTheScreen();
    expect(alert.mock.lastCall?.[0]).toBe('Discard your changes?');
  });
});
