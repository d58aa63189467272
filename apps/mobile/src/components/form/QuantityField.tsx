import { type QuantityInput, smallerUnitOf } from '@steadwell/domain/text';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldPair } from './FieldPair';
import type { Bound } from './Fields';
import { TextBox, type TextBoxProps } from './TextBox';

type BoxOptions = Pick<TextBoxProps, 'label' | 'hint' | 'autoFocus' | 'onSubmitEditing'>;

/** An amount in the person's unit. It starts as `quantityInput`, and is read by `typedQuantity`. */
export function QuantityField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & BoxOptions,
): ReactElement {
  const { control, name, ...box } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { unit, parts }: QuantityInput = value;
  const smallerUnit = smallerUnitOf(unit);
  const shared = { keyboardType: 'decimal-pad', autoComplete: 'off', onBlur } as const;
  return (
    <FieldPair minWidth={120}>
      <TextBox
        {...box}
        {...shared}
        ref={ref}
        unit={unit}
        value={parts[0]}
        onChange={(text) => onChange({ ...value, parts: [text, parts[1]] })}
        error={fieldState.error?.message}
      />
      {smallerUnit && (
        <TextBox
          {...shared}
          label={smallerUnit === 'lb' ? 'And pounds' : 'And inches'}
          unit={smallerUnit}
          value={parts[1]}
          onChange={(text) => onChange({ ...value, parts: [parts[0], text] })}
          onSubmitEditing={box.onSubmitEditing}
        />
      )}
    </FieldPair>
  );
}
