import { newId } from '@/core/ids';

import { closeApp, signInForTest } from '../../test/account';
import { savePlanWith } from '../../test/planItems';
import { deleteGoal } from './plan';
import { loadRecords, saveChanges } from './records';

const AT = '2027-06-07T06:00:00.000Z';

beforeEach(() => signInForTest());
afterEach(closeApp);

describe('deleting a goal', () => {
  it('removes its plan and history, unlinks the rest, and leaves other goals alone', async () => {
    const other = await savePlanWith({ title: 'Aspirin' });
    const { goal, items } = await savePlanWith({});
    const linked = () => ({ id: newId(), goalId: goal.id });
    const file = { fileKey: 'key', mime: 'application/pdf', sizeBytes: 1 };
    await saveChanges([
      { kind: 'plan-actions', save: { id: newId(), planItemId: items[0]!.id, dueAt: AT, status: 'done' } },
      {
        kind: 'documents',
        save: { ...linked(), ...file, title: 'ECG', category: 'other', area: '', docDate: '2027-06-07' },
      },
      { kind: 'notes', save: { ...linked(), body: 'Dry cough' } },
      { kind: 'measurements', save: { ...linked(), metric: 'weight', value: 80, unit: 'kg', takenAt: AT } },
    ]);

    await deleteGoal(goal.id);

    expect(await loadRecords('plan-items')).toMatchObject([{ goalId: other.goal.id }]);
    expect(await loadRecords('plan-revisions')).toMatchObject([{ planItemId: other.items[0]?.id }]);
    expect(await loadRecords('plan-actions')).toEqual([]);
    for (const kind of ['documents', 'notes', 'measurements'] as const) {
      expect(await loadRecords(kind)).toMatchObject([{ goalId: null }]);
    }
  });
});
