import { documentSchema } from '@steadwell/domain/records';
import { foldText } from '@steadwell/domain/text';
import { type ReactElement, useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { z } from 'zod';

import { ChipGroup, Column } from '@/components';
import { ChipsField, DateField, GoalField, TextField } from '@/components/form';
import { EARLIEST_DATE, pastDateSchema } from '@/core/pastDate';
import { searchItems } from '@/core/search';
import { useToday } from '@/hooks/useClock';
import type { PickedFile } from '@/services/files/pickFiles';

import { CATEGORY_OPTIONS } from './categories';
import { areaOptions } from './documentFilter';
import { useDocuments } from './useDocuments';

export const documentFormSchema = documentSchema
  .pick({ title: true, category: true, area: true, goalId: true })
  .extend({ docDate: pastDateSchema, file: z.custom<PickedFile | null>() });

const COMMON_AREAS = [
  'General practice',
  'Cardiology',
  'Endocrinology',
  'Dentistry',
  'Dermatology',
  'Gastroenterology',
  'Gynaecology',
  'Neurology',
  'Oncology',
  'Ophthalmology',
  'Orthopaedics',
  'Psychiatry',
  'Pulmonology',
  'Urology',
];

interface FieldsProps {
  readonly control: Control<z.infer<typeof documentFormSchema>>;
}

/** The person's own areas come first, so that one area keeps one spelling. */
function AreaSuggestions({ control }: FieldsProps): ReactElement | null {
  const { field } = useController({ control, name: 'area' });
  const { records } = useDocuments();
  const known = useMemo(() => areaOptions([...records.map(({ area }) => area), ...COMMON_AREAS]), [records]);
  const chosen = known.find(({ value }) => value === foldText(field.value));
  const offered = chosen ? known : searchItems(known, field.value, ({ label }) => label);
  if (offered.length === 0) return null;
  return (
    <ChipGroup
      scroll
      label="Suggestions"
      options={offered.map(({ label }) => ({ value: label, label }))}
      value={chosen?.label}
      onChange={field.onChange}
    />
  );
}

export function DocumentFields({ control }: FieldsProps): ReactElement {
  const today = useToday();
  return (
    <>
      <TextField control={control} name="title" label="Title" placeholder="For example, Chest X-ray" />
      <ChipsField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <DateField control={control} name="docDate" label="Date" min={EARLIEST_DATE} max={today} />
      <Column gap="xs">
        <TextField control={control} name="area" label="Medical area" placeholder="Optional" />
        <AreaSuggestions control={control} />
      </Column>
      <GoalField control={control} name="goalId" />
    </>
  );
}
