import type { Content, ContentKind } from '@steadwell/domain/content';
import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useLayoutEffect, useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { Banner, Screen, showToast } from '@/components';
import { SubmitButton } from '@/components/form';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { isRefusal } from '@/core/errors';
import { newId } from '@/core/ids';
import { goBack } from '@/core/navigation';
import { useEditor } from '@/hooks/useEditor';
import type { Stamped } from '@/services/api/contentApi';
import { saveContent, useAllContent } from '@/state/content';

import { carryEdits } from './carryEdits';

const LIST_ROUTE = '/publishing';
const OVERTAKEN =
  'Not saved: another reviewer changed this meanwhile. You now see their version, with your changes wherever they made none. Check it, then save again.';

/** What sets one kind's editor apart. */
interface ContentForm<Kind extends ContentKind, Values extends FieldValues> {
  readonly kind: Kind;
  readonly noun: string;
  readonly schema: z.ZodType<Omit<Content[Kind], 'id'> & { published: boolean }, Values>;
  readonly toValues: (saved?: Content[Kind]) => Values;
  readonly Fields: ComponentType<{
    control: Control<Values, unknown, Omit<Content[Kind], 'id'> & { published: boolean }>;
  }>;
}

/** An edit that was refused, because the version that it was made from had been replaced. */
interface Refused<Values> {
  readonly count: number;
  readonly opened: Values;
  readonly typed: Values;
}

interface OpenEditorProps<Kind extends ContentKind, Values extends FieldValues> extends ContentForm<
  Kind,
  Values
> {
  readonly saved: Stamped<Content[Kind]> | undefined;
  readonly refused: Refused<Values> | undefined;
  readonly onRefused: (refused: Refused<Values>) => void;
}

function OpenEditor<Kind extends ContentKind, Values extends FieldValues>(
  props: OpenEditorProps<Kind, Values>,
): ReactElement {
  const { kind, noun, schema, toValues, Fields, saved, refused, onRefused } = props;
  const [{ id, start }] = useState(() => ({ id: saved?.id ?? newId(), start: toValues(saved) }));
  const { form, submission, leave } = useEditor({
    name: `${kind}/${saved?.id ?? 'new'}`,
    schema,
    start,
    record: saved,
    async save(draft, { seen }) {
      try {
        await saveContent(kind, id, { ...draft, baseUpdatedAt: seen?.updatedAt ?? null });
      } catch (error) {
        if (!isRefusal(error, 'stale_edit')) throw error;
        onRefused({ count: (refused?.count ?? 0) + 1, opened: toValues(seen), typed: form.getValues() });
        return;
      }
      showToast(draft.published ? 'Saved and published.' : 'Saved. Patients can’t see it.');
      leave(() => goBack(LIST_ROUTE));
    },
  });
  const { reset } = form;
  useLayoutEffect(() => {
    if (refused) reset(carryEdits(refused.opened, refused.typed, start), { keepDefaultValues: true });
  }, [refused, start, reset]);

  const footer = (
    <>
      {refused && <Banner tone="error" message={OVERTAKEN} />}
      <SubmitButton submission={submission} />
    </>
  );
  return (
    <Screen kind="editor" title={`${saved ? 'Edit' : 'New'} ${noun}`} backTo={LIST_ROUTE} footer={footer}>
      <Fields control={form.control} />
    </Screen>
  );
}

/** Shows the editor once the server's present version of what the route names has come. */
export function ContentEditor<Kind extends ContentKind, Values extends FieldValues>(
  props: ContentForm<Kind, Values>,
): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useAllContent(props.kind);
  const [refused, setRefused] = useState<Refused<Values>>();
  if (id && !(query.data && query.isFetchedAfterMount)) {
    return (
      <Screen kind="editor" title="Edit" backTo={LIST_ROUTE}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  const saved = query.data?.find((one) => one.id === id);
  return (
    <OpenEditor key={refused?.count} {...props} saved={saved} refused={refused} onRefused={setRefused} />
  );
}
