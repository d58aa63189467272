import { UnprocessableEntityException } from '@nestjs/common';

export const MAX_RESULT_PAGES = 100;

export const CAUSES = {
  noResults:
    'We found no lab results in this file. Check that it is a lab report, and that any photo is sharp and shows the whole page.',
  tooSlow: 'A page took too long to read. Try again, or upload photos of the pages.',
  tooHeavy: 'The file is too complex to read. Try a smaller file, or photos of the pages.',
  tooManyPages: `These files have more than ${MAX_RESULT_PAGES} pages together. Upload them as separate results.`,
  fileGone: 'The server no longer has this file. Please upload it again.',
  interrupted: 'Something went wrong on our side while reading the file. Please try again.',
} as const;

/** Trying the same thing again would end the same way. The message is a sentence for the person who sent the file. */
export class ReadFailure extends UnprocessableEntityException {}
