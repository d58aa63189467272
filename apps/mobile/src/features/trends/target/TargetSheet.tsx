import { unitLabel } from '@steadwell/domain/labs';
import { personalTargetSchema } from '@steadwell/domain/records';
import { optionalTypedNumber } from '@steadwell/domain/text';
import type { ShownTarget } from '@steadwell/domain/trends';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button, Sheet, Text } from '@/components';
import { NumberField, SubmitButton } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { attempt } from '@/components/overlay/attempt';
import { formSchema } from '@/core/formSchema';
import { formatNumber } from '@/core/format';
import { useEditForm } from '@/hooks/useEditor';
import { saveTarget } from '@/state/profile';

const MAX_DECIMALS = 6;
const typedLimits = z.object({
  low: optionalTypedNumber,
  high: optionalTypedNumber,
  high2: optionalTypedNumber,
});

export interface TargetProps {
  /** A trend's key, or a metric. */
  readonly targetKey: string;
  /** The unit on show, which the limits are in. */
  readonly unit: string;
  readonly target: (ShownTarget & { readonly high2?: number | null }) | null;
}

function typed(limit: number | null = null): string {
  return limit === null ? '' : formatNumber(limit, MAX_DECIMALS);
}

export function TargetSheet({
  targetKey,
  unit,
  target,
  onClose,
}: TargetProps & { readonly onClose: () => void }): ReactElement {
  const schema = formSchema((values: z.input<typeof typedLimits>, read) => {
    const limits = read(typedLimits, values);
    return limits && read(personalTargetSchema, { ...limits, unit });
  });
  const { form, submission } = useEditForm({
    name: `target/${targetKey}/${unit}`,
    schema,
    start: { low: typed(target?.low), high: typed(target?.high), high2: typed(target?.high2) },
    record: null,
    save: (saved) => saveTarget(targetKey, saved).then(onClose),
  });
  const fields =
    targetKey === 'blood_pressure'
      ? ([
          ['high', 'Systolic, at most'],
          ['high2', 'Diastolic, at most'],
        ] as const)
      : ([
          ['low', 'At least'],
          ['high', 'At most'],
        ] as const);

  const remove = async (): Promise<void> => {
    onClose();
    await attempt(saveTarget(targetKey, null), 'Target removed');
  };
  const footer = (
    <>
      <SubmitButton submission={submission} />
      {target && <Button label="Remove target" variant="plain" onPress={remove} />}
    </>
  );
  return (
    <Sheet visible title="Your target" onClose={onClose} footer={footer}>
      <Text color="textSecondary">Enter what you agreed with your doctor. One limit is enough.</Text>
      <FieldPair minWidth={120}>
        {fields.map(([name, label]) => (
          <NumberField key={name} control={form.control} name={name} label={label} unit={unitLabel(unit)} />
        ))}
      </FieldPair>
    </Sheet>
  );
}
