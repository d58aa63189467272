import { type KnownPatient, readReport, type Report } from '@steadwell/lab-reader';
import {
  type Box,
  countPages,
  heicToJpeg,
  isOversized,
  OcrNeededError,
  type Page,
  type PageOptions,
  type PagePicture,
  readPages,
  renderTextPages,
} from '@steadwell/lab-reader/pages';

import type { Jpeg } from './crops';

export interface ReadFile {
  readonly report: Report;
  readonly pageCount: number;
  /** The pages that OCR straightened. The others can be drawn from the file at any time. */
  readonly pictures: readonly PagePicture[];
}

interface FileToRead {
  readonly bytes: Uint8Array;
  readonly patient: KnownPatient;
}

/** What a reader process can do, as input and output. Both cross a process boundary. */
export interface Tasks {
  /** Null where the file needs OCR. */
  readText: [FileToRead, ReadFile | null];
  /** Reads the page after `pages`. With the last one comes the report of them all. */
  readNextPage: [
    FileToRead & Pick<PageOptions, 'thorough' | 'modelDir'> & { pages: readonly Page[] },
    { pages: Page[]; pictures: PagePicture[]; report: Report | null },
  ];
  countPages: [{ bytes: Uint8Array }, number];
  isOversized: [{ bytes: Uint8Array }, boolean];
  drawPage: [{ bytes: Uint8Array; number: number }, Jpeg];
  crop: [{ jpeg: Uint8Array; boxes: readonly Box[] }, Jpeg[]];
  heicToJpeg: [{ bytes: Uint8Array }, Uint8Array];
}
export type TaskName = keyof Tasks;
export type TaskInput<Name extends TaskName> = Tasks[Name][0];
export type TaskOutput<Name extends TaskName> = Tasks[Name][1];

export interface TaskRequest<Name extends TaskName> {
  readonly name: Name;
  readonly input: TaskInput<Name>;
}

export type TaskMessage<Name extends TaskName> =
  | { readonly kind: 'nextPage' }
  | { readonly kind: 'done'; readonly output: TaskOutput<Name>; readonly memoryBytes: number }
  | { readonly kind: 'unreadable'; readonly cause: string }
  | { readonly kind: 'fault'; readonly description: string };

const TASKS: {
  [Name in TaskName]: (input: TaskInput<Name>, onPage: () => void) => Promise<TaskOutput<Name>>;
} = {
  async readText({ bytes, patient }, onPage) {
    try {
      const pages = await readPages(bytes, { textOnly: true, onPage });
      return { report: readReport(pages, patient), pageCount: pages.length, pictures: [] };
    } catch (error) {
      if (error instanceof OcrNeededError) return null;
      throw error;
    }
  },
  async readNextPage({ bytes, patient, pages: before, ...options }) {
    const pictures: PagePicture[] = [];
    let isLast = true;
    const pages = await readPages(bytes, {
      ...options,
      onlyPage: before.length + 1,
      onPage: (number, pageCount) => (isLast = number === pageCount),
      onPicture: (picture) => pictures.push(picture),
    });
    return { pages, pictures, report: isLast ? readReport([...before, ...pages], patient) : null };
  },
  countPages: ({ bytes }) => countPages(bytes),
  isOversized: ({ bytes }) => isOversized(bytes),
  async drawPage({ bytes, number }) {
    for await (const picture of renderTextPages(bytes, [number])) return picture;
    throw new RangeError('The file has no such page.');
  },
  async crop({ jpeg, boxes }) {
    // The process that reads text PDFs never needs the image library.
    const { cropRows } = await import('./crops');
    return cropRows(jpeg, boxes);
  },
  heicToJpeg: ({ bytes }) => heicToJpeg(bytes),
};

export function runTask<Name extends TaskName>(
  { name, input }: TaskRequest<Name>,
  onPage: () => void,
): Promise<TaskOutput<Name>> {
  return TASKS[name](input, onPage);
}
