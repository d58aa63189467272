export const LAB_STATUSES = ['pending', 'processing', 'in_review', 'ready', 'failed'] as const;
export type LabStatus = (typeof LAB_STATUSES)[number];

export const STATUS_LABELS: Readonly<Record<LabStatus, string>> = {
  pending: 'Pending',
  processing: 'Processing',
  in_review: 'In review',
  ready: 'Ready',
  failed: 'Could not read results',
};

/** A ready result stays ready while it is amended. Sending a file back fails it, and a retaken photo has it read again. */
const NEXT_STATUSES: Readonly<Record<LabStatus, readonly LabStatus[]>> = {
  pending: ['processing', 'failed'],
  processing: ['in_review', 'failed'],
  in_review: ['ready', 'failed', 'pending'],
  ready: [],
  failed: ['pending'],
};

export function canBecome(from: LabStatus, to: LabStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** The server is still at work on the file, so the status is worth polling. */
export function isBeingRead(status: LabStatus): boolean {
  return status === 'pending' || status === 'processing';
}

const FAILURE_OPENING = `${STATUS_LABELS.failed}. `;

/** A failed result's `error`: the headline, then the cause in plain words. */
export function failureText(cause: string): string {
  return FAILURE_OPENING + cause;
}

export function failureCause(error: string): string {
  return error.replace(FAILURE_OPENING, '');
}
