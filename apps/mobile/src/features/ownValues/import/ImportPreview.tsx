import type { Answers, Preview } from '@steadwell/importer';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import {
  Banner,
  Button,
  Card,
  ChipGroup,
  ErrorState,
  ListRow,
  SectionLabel,
  SkeletonList,
  SwitchRow,
  Text,
} from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { describeError } from '@/core/errors';
import { dotted, formatCount } from '@/core/format';

import { IMPORT_FRAME } from './frame';
import type { Imported } from './ImportDone';
import { type PreviewItem, previewItems } from './previewItems';
import { countsOf, saveImport } from './saveImport';
import { type ChosenFile, type FilePreview, usePreview } from './usePreview';

interface ImportPreviewProps {
  readonly file: ChosenFile;
  readonly onImported: (imported: Imported) => void;
  readonly onChooseAnother: () => void;
}

function summaryOf(preview: FilePreview): string {
  const [values, measurements] = countsOf(preview);
  const duplicates = [...preview.tests, ...preview.metrics].reduce((sum, group) => sum + group.duplicates, 0);
  return dotted(
    `${values + measurements} new`,
    duplicates > 0 && formatCount(duplicates, 'duplicate'),
    preview.skipped.length > 0 && `${preview.skipped.length} left out`,
  );
}

export function ImportPreview({ file, onImported, onChooseAnother }: ImportPreviewProps): ReactElement {
  const [answers, setAnswers] = useState<Answers>({});
  const [unwanted, setUnwanted] = useState<Readonly<Record<string, boolean>>>({});
  const { data, error, isFetching } = usePreview(file, answers);
  const items = useMemo(() => (data ? previewItems(data) : []), [data]);
  const saving = useMutation({
    mutationFn: async (preview: Preview) => onImported({ id: await saveImport(file.name, preview), preview }),
    gcTime: 0,
  });

  const wanted: Preview = {
    tests: data?.tests.filter(({ key }) => !unwanted[key]) ?? [],
    metrics: data?.metrics.filter(({ key }) => !unwanted[key]) ?? [],
  };
  const count = countsOf(wanted).reduce((values, measurements) => values + measurements);
  const open = data?.questions.filter(({ answer }) => answer === undefined).length ?? 0;

  function renderItem(item: PreviewItem): ReactNode {
    if (item.kind === 'heading') return <SectionLabel title={item.title} />;
    if (item.kind === 'question') {
      const { id, text, choices } = item.question;
      return (
        <Card tone={answers[id] === undefined ? 'info' : undefined}>
          <Text variant="label">{text}</Text>
          <ChipGroup
            label={text}
            options={choices}
            value={answers[id]}
            onChange={(value) => setAnswers({ ...answers, [id]: value })}
          />
        </Card>
      );
    }
    const { key, title, detail } = item;
    if (item.kind === 'note') return <ListRow card title={title} subtitle={detail} />;
    return (
      <Card>
        <SwitchRow
          label={title}
          hint={detail}
          value={!unwanted[key]}
          onChange={(isOn) => setUnwanted({ ...unwanted, [key]: !isOn })}
        />
      </Card>
    );
  }

  const footer = (
    <>
      {saving.error && (
        <Banner tone="error" title="Nothing was imported" message={describeError(saving.error)} />
      )}
      {open + count === 0 ? (
        <Button variant="outlined" label="Choose another file" onPress={onChooseAnother} />
      ) : (
        <Button
          label={
            open > 0
              ? `Answer ${formatCount(open, 'question')} first`
              : `Import ${formatCount(count, 'value')}`
          }
          disabled={open > 0}
          busy={isFetching || saving.isPending}
          onPress={() => saving.mutate(wanted)}
        />
      )}
    </>
  );
  return (
    <ListScreen
      {...IMPORT_FRAME}
      subtitle={dotted(file.name, data && open === 0 && summaryOf(data))}
      data={items}
      extraData={[answers, unwanted]}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      empty={
        error ? <ErrorState message={describeError(error)} onRetry={onChooseAnother} /> : <SkeletonList />
      }
      footer={data && footer}
    />
  );
}
