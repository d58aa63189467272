import { zodResolver } from '@hookform/resolvers/zod';
import { changedFields, isSameValue } from '@steadwell/domain/sync';
import { useLayoutEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useDiscardGuard } from './useDiscardGuard';
import { useDraftKeeping, useKeptDraft } from './useDraft';
import { useRevalidation } from './useRevalidation';
import { type Submission, useSubmit } from './useSubmit';

export interface Edit<Output, Seen> {
  /** The fields that the person changed. */
  readonly edit: Partial<Output>;
  /** The record as it was when the form opened, whatever has arrived since. */
  readonly seen: Seen;
}

interface FormOptions<Values extends FieldValues, Output, Seen> {
  /** Names the draft, so it differs for each record: `note/${id ?? 'new'}`. */
  readonly name: string;
  readonly schema: z.ZodType<Output, Values>;
  readonly start: NoInfer<Values>;
  /** The record that `start` was made from, if any. It must be plain data. */
  readonly record: Seen;
  readonly save: (values: Output, edit: Edit<Output, Seen>) => Promise<void>;
}

export interface EditForm<Values extends FieldValues, Output> {
  readonly form: UseFormReturn<Values, unknown, Output>;
  readonly submission: Submission;
}

interface Opened<Values, Seen> {
  readonly start: Values;
  readonly seen: Seen;
  readonly typed?: Values;
}

/**
 * A form whose save is an edit: the changed fields and the version seen, so it can't undo another device's
 * change. What was typed outlives an ended token. This is for a sheet; a screen takes `useEditor`.
 */
export function useEditForm<Values extends FieldValues, Output extends object, Seen>(
  options: FormOptions<Values, Output, Seen>,
): EditForm<Values, Output> {
  const { name, schema, save } = options;
  const draft = useKeptDraft<Opened<Values, Seen>>(name);
  const [{ start, seen, typed }] = useState<Opened<Values, Seen>>(
    draft ?? { start: options.start, seen: options.record },
  );
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: start as DefaultValues<Values>,
  });
  const { reset, getValues } = form;

  useLayoutEffect(() => {
    if (typed) reset(typed, { keepDefaultValues: true });
  }, [typed, reset]);
  useDraftKeeping(name, () =>
    isSameValue(start, getValues()) ? undefined : { start, seen, typed: getValues() },
  );
  useRevalidation(form);

  // Both sides go through the schema, so that its trimming and rounding don't count as changes.
  const submission = useSubmit(form, (values) => {
    const before = schema.safeParse(start).data;
    return save(values, { edit: before ? changedFields(before, values) : values, seen });
  });
  return { form, submission };
}

/** `useEditForm` for a screen, which also asks before unsaved edits are left. `leave` navigates without asking. */
export function useEditor<Values extends FieldValues, Output extends object, Seen>(
  options: FormOptions<Values, Output, Seen> & { readonly hasOtherEdits?: boolean },
): EditForm<Values, Output> & { readonly leave: (navigate: () => void) => void } {
  const editor = useEditForm(options);
  return {
    ...editor,
    leave: useDiscardGuard(editor.form.formState.isDirty || options.hasOtherEdits === true),
  };
}
