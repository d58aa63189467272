import type { Content, ContentKind } from '@steadwell/domain/content';
import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';

import { Screen, showToast } from '@/components';
import { SubmitButton } from '@/components/form';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { newId } from '@/core/ids';
import { goBack } from '@/core/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRevalidation } from '@/hooks/useRevalidation';
import { useSubmit } from '@/hooks/useSubmit';
import { useContent } from '@/state/content';

const LIST_ROUTE = '/publishing';

export interface EditedContent<Kind extends ContentKind> {
  readonly id: string;
  readonly saved?: Content[Kind];
}

interface ContentLoaderProps<Kind extends ContentKind> {
  readonly kind: Kind;
  readonly Editor: ComponentType<EditedContent<Kind>>;
}

/** Shows the editor once the server's present version of what the route names has come. */
export function ContentLoader<Kind extends ContentKind>({
  kind,
  Editor,
}: ContentLoaderProps<Kind>): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [freshId] = useState(newId);
  const query = useContent(kind, 'unpublished');
  if (!id) return <Editor id={freshId} />;
  if (query.data && query.isFetchedAfterMount)
    return <Editor id={id} saved={query.data.find((one) => one.id === id)} />;
  return (
    <Screen kind="editor" title="Edit" backTo={LIST_ROUTE}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

interface ContentEditorProps<Values extends FieldValues, Draft> {
  readonly title: string;
  readonly form: UseFormReturn<Values, unknown, Draft>;
  readonly save: (draft: Draft) => Promise<void>;
  readonly children: ReactNode;
}

export function ContentEditor<Values extends FieldValues, Draft extends { published: boolean }>(
  props: ContentEditorProps<Values, Draft>,
): ReactElement {
  const { title, form, save, children } = props;
  const leave = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  useRevalidation(form);
  const submission = useSubmit(form, async (draft) => {
    await save(draft);
    showToast(draft.published ? 'Saved and published.' : 'Saved. Patients can’t see it.');
    leave(() => goBack(LIST_ROUTE));
  });
  return (
    <Screen kind="editor" title={title} backTo={LIST_ROUTE} footer={<SubmitButton submission={submission} />}>
      {children}
    </Screen>
  );
}
