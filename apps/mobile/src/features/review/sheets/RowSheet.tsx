import { isConfirmable, rangeLabel, resultLabel, type Review, type ReviewRow } from '@steadwell/domain/labs';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Disclosure } from '@/components';
import { DateField, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { EditSheet } from '@/features/labs/EditSheet';
import { useEditForm } from '@/hooks/useEditor';

import { useDesk } from '../desk/deskContext';
import { doubtsAbout } from '../desk/rowOrder';
import { CropPicture } from '../original/CropPicture';
import { useCrops } from '../original/useCrops';
import { CatalogueMatch } from './CatalogueMatch';
import { useSheetSteps } from './ReportSheets';
import { ResultFields } from './ResultFields';
import { rowChange, rowFormSchema, rowInput } from './rowForm';

function describeRow(row: ReviewRow | undefined): string {
  return row
    ? `${row.name} ${resultLabel(row)}, range ${rangeLabel(row) ?? 'not given'}. ${row.explanation}`
    : 'It was removed.';
}

function PrintedLine({ review, row }: { readonly review: Review; readonly row: ReviewRow }): ReactElement {
  return <CropPicture crop={useCrops(review).cropOf(row)} />;
}

/** Saving it also confirms the row. */
export function RowSheet({ rowId, page }: { readonly rowId: string; readonly page?: number }): ReactElement {
  const { review, remove } = useDesk();
  const { close, saveAndClose } = useSheetSteps();
  const latest = review.biomarkers.find(({ id }) => id === rowId);
  const [row] = useState(latest);
  const editor = useEditForm({
    name: `review/${rowId}`,
    schema: rowFormSchema,
    start: rowInput(row),
    record: row,
    save: (values, { seen }) => saveAndClose({ biomarkers: [{ ...rowChange(rowId, seen, values), page }] }),
  });
  const { control } = editor.form;
  const doubts = doubtsAbout(review, { id: rowId });
  const onlyConfirms = doubts.some(isConfirmable) && !editor.form.formState.isDirty;
  return (
    <EditSheet
      title={row?.name ?? 'Add a result'}
      submitLabel={onlyConfirms ? 'Confirm' : 'Save'}
      editor={editor}
      onClose={close}
    >
      {describeRow(latest) !== describeRow(row) && !editor.submission.isBusy && (
        <Banner tone="caution" title="This row was changed meanwhile" message={describeRow(latest)} />
      )}
      {row?.source && <PrintedLine review={review} row={row} />}
      {doubts.length > 0 && <Banner icon="eye" message={doubts.map(({ message }) => message).join(' ')} />}
      <TextField
        control={control}
        name="printedName"
        label="Name on the report"
        autoCorrect={false}
        autoFocus={!row}
      />
      <CatalogueMatch
        initialName={row?.code === null ? null : row?.name}
        onChange={(code) => editor.form.setValue('code', code, { shouldDirty: true })}
      />
      <ResultFields control={control} row={row} />
      {row?.earlierColumns?.map((column, index) => (
        <FieldPair key={`${column.sampleDate}/${index}`}>
          <DateField
            control={control}
            name={`earlierColumns.${index}.sampleDate`}
            label={`Earlier column ${index + 1}`}
            max={review.sampleDate}
          />
          <TextField
            control={control}
            name={`earlierColumns.${index}.result`}
            label={`Value in column ${index + 1}`}
            placeholder="Left out"
            keyboardType="numbers-and-punctuation"
          />
        </FieldPair>
      ))}
      <TextField
        control={control}
        name="note"
        label="Your note"
        hint="The patient sees it as your own words."
        multiline
      />
      {row && (
        <>
          <Disclosure
            title="Drafted explanation"
            summary="Follows the result by itself"
            initiallyOpen={row.explanationEdited}
          >
            <TextField
              control={control}
              name="explanation"
              label="Explanation"
              hint="Sentences that you leave alone go on following the result. Clear it to get the draft back."
              multiline
              style={styles.explanation}
            />
          </Disclosure>
          <Button label="Remove this row" variant="danger" onPress={() => remove(row)} />
        </>
      )}
    </EditSheet>
  );
}

const styles = StyleSheet.create({ explanation: { minHeight: 220 } });
