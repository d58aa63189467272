import { VISIT_QUESTIONS_ID } from '@steadwell/domain/records';
import { useMemo, useState } from 'react';

import { showFailure } from '@/components';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { saveChanges, useRecord } from '@/state/records';

export interface Questions {
  readonly saved: readonly string[];
  readonly typed: string;
  /** The saved ones, and the one that is still in the field. */
  readonly all: readonly string[];
  readonly setTyped: (text: string) => void;
  readonly keepTyped: () => void;
  readonly add: (question: string) => void;
  readonly remove: (question: string) => void;
}

function tidy(lines: readonly string[]): string[] {
  return [...new Set(lines.map((line) => line.trim()).filter(Boolean))];
}

export function useQuestions(): Questions {
  const { record: note } = useRecord('notes', VISIT_QUESTIONS_ID);
  const [typed, setTyped] = useState('');
  const saved = useMemo(() => tidy(note?.body.split('\n') ?? []), [note]);
  const all = tidy([...saved, typed]);
  useDiscardGuard(all.length > saved.length);

  function save(lines: readonly string[]): Promise<void> {
    const body = lines.join('\n');
    if (!note) return saveChanges(body ? [{ kind: 'notes', save: { id: VISIT_QUESTIONS_ID, body } }] : []);
    return saveChanges([
      body ? { kind: 'notes', edit: { body }, seen: note } : { kind: 'notes', remove: VISIT_QUESTIONS_ID },
    ]);
  }

  return {
    saved,
    typed,
    all,
    setTyped,
    keepTyped: () => void save(all).then(() => setTyped(''), showFailure),
    add: (question) => void save([...saved, question]).catch(showFailure),
    remove: (question) => void save(saved.filter((other) => other !== question)).catch(showFailure),
  };
}
