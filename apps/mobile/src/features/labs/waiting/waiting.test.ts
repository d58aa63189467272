import type { LabResult } from '@steadwell/domain/labs';
import { fireEvent, screen } from 'expo-router/testing-library';

import { labsApi } from '@/services/api/labsApi';

import { receiveFromServer, signInForTest } from '../../../../test/account';
import { aReadyResult } from '../../../../test/labResults';
import { idOf } from '../../../../test/testDevice';
import { launchApp, settle } from '../../../../test/wholeApp';

const unfinished = (fields: Partial<LabResult>) =>
  aReadyResult({ status: 'in_review', biomarkers: undefined, reviewedAt: undefined, ...fields });

async function show(url: string, results: LabResult[], answers = {}) {
  await receiveFromServer('lab-results', results);
  await launchApp(url, answers);
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z'), advanceTimers: true });
  await signInForTest();
});

describe('a result that is not ready', () => {
  it('tells how far the reading is, the usual wait, and not to wait if unwell', async () => {
    const reading = unfinished({ status: 'processing', progress: { page: 3, pageCount: 12 } });

    await show(`/labs/${idOf(1)}`, [reading], { '/lab-queue/waiting-time': { usualMinutes: 170 } });

    expect(screen.getByText(/Page 3 of 12/)).toBeOnTheScreen();
    expect(screen.getByText(/usually takes about 3 hours/)).toBeOnTheScreen();
    expect(screen.getByText('Feeling unwell? Don’t wait')).toBeOnTheScreen();
  });

  it('names a page that gave nothing, and asks which of two dates was meant', async () => {
    const answer = jest.spyOn(labsApi, 'setSampleDate').mockResolvedValue();
    const unreadPages = [{ page: 2, message: 'Nothing was read from page 2.' }];
    await show(`/labs/${idOf(1)}`, [
      unfinished({ unreadPages, undated: { choices: ['2026-03-04', '2026-04-03'] } }),
    ]);
    expect(screen.getByText(/^Nothing was read from page 2/)).toBeOnTheScreen();
    expect(screen.queryByText(/Sample taken/)).toBeNull();

    fireEvent.press(screen.getByRole('radio', { name: '4 Mar 2026' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save the date' }));
    await settle();

    expect(answer).toHaveBeenCalledWith(idOf(1), { sampleDate: '2026-03-04' });
  });
});

describe('a failed result', () => {
  it.each([
    ['leads the list while it is the last thing sent', '2027-01-05T11:00:00.000Z', /Could not read/],
    ['gives way once something was sent after it', '2027-01-05T13:00:00.000Z', /Ready/],
  ])('%s', async (_case, submittedAt, first) => {
    const failed = unfinished({ status: 'failed', sampleDate: '2027-01-01' });

    await show('/labs', [failed, aReadyResult({ id: idOf(2), submittedAt })]);

    expect(screen.getAllByText(/Could not read|Ready/)[0]).toHaveTextContent(first);
  });
});
