export const MAX_PAGES = 50;
export const MAX_MEGAPIXELS = 100;

const SENTENCES = {
  password: 'This PDF is protected by a password. Save a copy without the password and upload that.',
  damaged: 'This file is damaged or was cut short. Download or photograph the report again.',
  empty: 'This file is empty. Download or photograph the report again.',
  tooManyPages: `This PDF has more than ${MAX_PAGES} pages. Upload only the pages with results.`,
  tooManyPixels: `This picture is larger than ${MAX_MEGAPIXELS} megapixels. Upload a smaller copy.`,
  unsupported: 'Unsupported file. Upload a PDF, or a JPEG, PNG or HEIC picture.',
} as const;

/** Why a page should be sent again, in words for the person who sent it. */
export const PAGE_PROBLEMS = {
  blurred: 'The picture is too blurred to read. Take it again in good light, and hold the phone still.',
  too_small:
    'The print in the picture is too small to read. Take it again from closer, or send a larger copy.',
  unknown_script:
    'The picture is in a script that we can’t read. If the laboratory has a PDF of the report, send that.',
  unreadable: 'The file could not be opened.',
} as const;
export type PageProblem = keyof typeof PAGE_PROBLEMS;

type UnreadableReason = keyof typeof SENTENCES;

/** The file itself is at fault. The message is written for the person who sent it. */
export class UnreadableFileError extends Error {
  override readonly name = 'UnreadableFileError';
  readonly reason: UnreadableReason;

  constructor(reason: UnreadableReason, cause?: unknown) {
    super(SENTENCES[reason], { cause });
    this.reason = reason;
  }
}

/** The file was read with `textOnly`, and its text layer is missing or can't be trusted. */
export class OcrNeededError extends Error {
  override readonly name = 'OcrNeededError';

  constructor() {
    super('This file can only be read with OCR.');
  }
}
