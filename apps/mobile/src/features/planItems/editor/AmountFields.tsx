import { WEEKDAY_NAMES } from '@steadwell/domain/plan';
import { daysIntoWeek } from '@steadwell/domain/text';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components';
import { TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { formatWallTime } from '@/core/format';

import { canVaryByTime, canVaryByWeekday, type DoseCell, doseCells } from './doseValues';
import type { ItemFieldsProps } from './itemForm';

function labelOf({ time, weekday }: DoseCell): string {
  const day = WEEKDAY_NAMES[weekday - 1];
  if (time === null) return day ?? '';
  return `${day?.slice(0, 3) ?? 'Dose'} at ${formatWallTime(time)}`;
}

/** A dose for each time, for each weekday, or for both. */
export function AmountFields({ form: { control, setValue }, values }: ItemFieldsProps): ReactElement {
  const cells = doseCells(values).sort((a, b) => daysIntoWeek(a.weekday) - daysIntoWeek(b.weekday));

  /** Each new field starts with the dose that applied to it until now. */
  function vary(by: 'variesByTime' | 'variesByWeekday', isOn: boolean): void {
    for (const { row, weekday } of doseCells({ ...values, [by]: isOn })) {
      const before = cells.find((cell) =>
        by === 'variesByTime' ? cell.weekday === weekday : cell.row === row,
      );
      setValue(`doses.${row}.${weekday}`, before?.dose ?? values.details);
    }
    setValue('details', cells[0]?.dose || values.details);
    setValue(by, isOn, { shouldDirty: true });
  }

  return (
    <>
      {canVaryByTime(values) && (
        <SwitchRow
          label="A different dose at each time"
          value={values.variesByTime}
          onChange={(isOn) => vary('variesByTime', isOn)}
        />
      )}
      {canVaryByWeekday(values) && (
        <SwitchRow
          label="A different dose on some weekdays"
          value={values.variesByWeekday}
          onChange={(isOn) => vary('variesByWeekday', isOn)}
        />
      )}
      {cells.length > 0 && (
        <FieldPair minWidth={120}>
          {cells.map((cell) => (
            <TextField
              key={`${cell.row}.${cell.weekday}`}
              control={control}
              name={`doses.${cell.row}.${cell.weekday}`}
              label={labelOf(cell)}
              autoCapitalize="none"
              autoCorrect={false}
            />
          ))}
        </FieldPair>
      )}
    </>
  );
}
