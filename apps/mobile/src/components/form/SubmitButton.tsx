import type { ReactElement } from 'react';

import type { Submission } from '@/hooks/useSubmit';

import { Banner } from '../Banner';
import { Button } from '../Button';

interface SubmitButtonProps {
  readonly submission: Submission;
  readonly label?: string;
}

/** A form's main button, with the reason above it when saving failed. */
export function SubmitButton({ submission, label = 'Save' }: SubmitButtonProps): ReactElement {
  return (
    <>
      {submission.failure !== null && <Banner tone="error" message={submission.failure} />}
      <Button label={label} busy={submission.isBusy} onPress={submission.submit} />
    </>
  );
}
