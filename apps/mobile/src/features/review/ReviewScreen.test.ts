import { DISCLAIMER, type Review } from '@steadwell/domain/labs';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { signInForTest } from '../../../test/account';
import { aReviewRow } from '../../../test/labResults';
import { idOf } from '../../../test/testDevice';
import { launchApp, settle } from '../../../test/wholeApp';

const DOUBTFUL = aReviewRow({
  id: idOf(102),
  name: 'Urea',
  needsCheck: true,
  checkReasons: ['The print is faint.'],
});

const REVIEW: Review = {
  id: idOf(1),
  status: 'in_review',
  error: null,
  revision: 0,
  amending: false,
  reviewedAt: null,
  reviewedBy: null,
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
  fileKeys: [],
  pageCount: 1,
  summary: 'Two results are above their range.',
  summaryEdited: false,
  summarySecondLook: false,
  biomarkers: [aReviewRow(), DOUBTFUL],
  removed: [],
  disclaimer: DISCLAIMER,
};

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

  it('keeps typed text when it could not be sent, and asks before dropping it', async () => {
    const alert = jest.spyOn(Alert, 'alert');
    await press('Send back');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Page 2 is missing.');

    fireEvent.press(screen.getAllByRole('button', { name: 'Send back' })[0]!);
    await settle();
    await press('Close');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Page 2 is missing.')).toBeOnTheScreen();
    expect(alert.mock.lastCall?.[0]).toBe('Discard your changes?');
  });
});
