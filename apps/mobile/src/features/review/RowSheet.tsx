import { zodResolver } from '@hookform/resolvers/zod';
import { blocksApproval, rangeLabel, resultLabel, type Review, type ReviewRow } from '@steadwell/domain/labs';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner, Button } from '@/components';
import { TextField } from '@/components/form';

import { CatalogueMatch } from './CatalogueMatch';
import { CropPicture } from './CropPicture';
import { FormSheet } from './FormSheet';
import { ResultFields } from './ResultFields';
import { doubtsOf } from './ReviewRowCard';
import { rowChange, rowFormSchema, type RowInput, rowInput, type RowValues } from './rowForm';
import type { Crop } from './useCrops';
import { useReviewSteps } from './useReview';

interface RowSheetProps {
  readonly review: Review;
  /** An id that the report doesn't have yet adds a row. */
  readonly rowId: string;
  readonly cropOf: (row: ReviewRow) => Crop;
  readonly onRemove: (row: ReviewRow) => void;
  readonly onClose: () => void;
}

function describeRow(row: ReviewRow | undefined): string {
  return row
    ? `${row.name} ${resultLabel(row)}, range ${rangeLabel(row) ?? 'not given'}. ${row.explanation}`
    : 'It was removed.';
}

export function RowSheet({ review, rowId, cropOf, onRemove, onClose }: RowSheetProps): ReactElement {
  const latest = review.biomarkers.find(({ id }) => id === rowId);
  const [row] = useState(latest);
  const { edit } = useReviewSteps(review);
  const form = useForm<RowInput, unknown, RowValues>({
    resolver: zodResolver(rowFormSchema),
    defaultValues: rowInput(row),
  });
  const { control } = form;
  return (
    <FormSheet
      title={row?.name ?? 'Add a result'}
      form={form}
      onSave={(values) => edit({ biomarkers: [rowChange(rowId, row, values)] })}
      onClose={onClose}
    >
      {describeRow(latest) !== describeRow(row) && (
        <Banner tone="caution" title="This row was changed meanwhile" message={describeRow(latest)} />
      )}
      {row?.source && <CropPicture crop={cropOf(row)} />}
      {row && blocksApproval(row) && <Banner icon="eye" message={doubtsOf(row)} />}
      <TextField control={control} name="printedName" label="Name on the report" autoCorrect={false} />
      <CatalogueMatch
        initialName={row?.code === null ? null : row?.name}
        onChange={(code) => form.setValue('code', code, { shouldDirty: true })}
      />
      <ResultFields control={control} />
      <TextField
        control={control}
        name="explanation"
        label="Explanation"
        hint={
          row?.explanationEdited
            ? 'Clear it to get the draft back.'
            : 'Unless you edit it, this is drafted anew when you save.'
        }
        multiline
        style={styles.explanation}
      />
      {row && <Button label="Remove this row" variant="danger" onPress={() => onRemove(row)} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ explanation: { minHeight: 220 } });
