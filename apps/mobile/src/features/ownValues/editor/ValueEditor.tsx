import { entryByCode } from '@steadwell/catalogue/biomarkers';
import { newcomerCheck, ownPoint, ownValueOf, type StoredValue } from '@steadwell/domain/trends';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Banner,
  confirm,
  IconButton,
  ListRow,
  Screen,
  showFailure,
  showToast,
  SwitchRow,
  Text,
} from '@/components';
import { SubmitButton } from '@/components/form';
import { goBack } from '@/core/navigation';
import { useEditor } from '@/hooks/useEditor';
import { deleteOwnValue, saveOwnValue } from '@/state/ownValues';
import { useTrends } from '@/state/trends';

import { criticalMessage } from '../CriticalNotice';
import { TestPicker } from './TestPicker';
import { ValueFields } from './ValueFields';
import {
  BLANK_VALUE,
  doubtAbout,
  soleUnit,
  type TypedOwnValue,
  type ValueForm,
  valueFormSchema,
  withUnshown,
} from './valueForm';

interface ValueEditorProps {
  readonly start: ValueForm;
  readonly stored: StoredValue | undefined;
}

async function isMeant(typed: TypedOwnValue): Promise<boolean> {
  const doubt = doubtAbout(typed);
  const labels = { confirmLabel: 'It is right', cancelLabel: 'Change it' };
  if (doubt && !(await confirm({ ...doubt, ...labels }))) return false;
  if (!typed.entry.critical) return true;
  const message = criticalMessage([ownValueOf(typed.test, typed.entry)]);
  return confirm({ ...labels, title: 'Contact a doctor', message, confirmLabel: 'Save it' });
}

export function ValueEditor({ start, stored }: ValueEditorProps): ReactElement {
  const { points } = useTrends();
  const [addsMore, setAddsMore] = useState(false);
  const [lastSaved, setLastSaved] = useState<string | null>(null);
  const { form, submission, leave } = useEditor({
    name: `value/${stored ? stored.record.id + stored.key : 'new'}`,
    schema: valueFormSchema,
    start,
    record: stored,
    async save(typed, { seen }) {
      if (!(await isMeant(typed))) return;
      const { test, entry } = typed;
      const isCopy = !seen && !newcomerCheck(points)(ownPoint(ownValueOf(test, entry)));
      if (!isCopy) await saveOwnValue(test, withUnshown(entry, seen?.entry), seen);
      const outcome = isCopy ? `You already have this ${test.name} result` : `${test.name} saved`;
      if (!addsMore) return close(outcome);
      setLastSaved(outcome);
      form.reset({ ...form.getValues(), ...BLANK_VALUE });
    },
  });
  const { control } = form;
  const [code, name] = useWatch({ control, name: ['code', 'name'] });
  const [isChanging, setIsChanging] = useState(false);
  const isPicking = name === '' || isChanging;

  function close(outcome: string): void {
    showToast(outcome);
    leave(() => goBack('/values'));
  }

  function chooseTest(test: Pick<ValueForm, 'code' | 'name'>): void {
    if (test.code !== code) form.setValue('unit', soleUnit(test.code));
    form.setValue('code', test.code);
    form.setValue('name', test.name, { shouldDirty: true });
    form.clearErrors();
    setIsChanging(false);
  }

  async function remove(value: StoredValue): Promise<void> {
    const question = { title: 'Delete this result?', message: 'It leaves the trend on all your devices.' };
    if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
    await deleteOwnValue(value);
    close('Result deleted');
  }

  return (
    <Screen
      kind="editor"
      title={stored ? 'Edit result' : 'Type a result'}
      backTo="/values"
      actions={
        stored && (
          <IconButton
            icon="trash-outline"
            label="Delete result"
            onPress={() => remove(stored).catch(showFailure)}
          />
        )
      }
      footer={!isPicking && <SubmitButton submission={submission} />}
    >
      {isPicking && lastSaved !== null && <Banner tone="good" message={`${lastSaved}.`} />}
      {isPicking ? (
        <TestPicker onChoose={chooseTest} />
      ) : (
        <>
          <ListRow
            card
            icon="flask-outline"
            title={entryByCode(code ?? '')?.name ?? name}
            onPress={() => setIsChanging(true)}
            trailing={
              <Text variant="label" weight="bold" color="action">
                Change
              </Text>
            }
          />
          <ValueFields control={control} />
          {!stored && (
            <SwitchRow label="Then add another from this date" value={addsMore} onChange={setAddsMore} />
          )}
        </>
      )}
    </Screen>
  );
}
