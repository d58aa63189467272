import type { PageProblem } from './errors';

/** A rectangle on an upright page, in the page's own units, from its top left corner. */
export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** Characters without a space between them. */
export interface PlacedWord extends Box {
  readonly text: string;
  /** From 0 to 1, for the word's least certain character. A text layer gives 1. */
  readonly confidence: number;
  /** The other numbers that it could be, once OCR has looked at it again. */
  readonly rivals?: readonly string[];
  /** The catalogue decided what it says, where its letters alone left a choice. */
  readonly isInferred?: boolean;
}

/** From this confidence up, a number that OCR read needs no check. */
export const SURE_CONFIDENCE = 0.87;

/** A page turned upright and straightened, so that the words of a printed line share a height. */
export interface Page {
  /** From 1. */
  readonly number: number;
  readonly width: number;
  readonly height: number;
  readonly source: 'text' | 'ocr';
  readonly words: readonly PlacedWord[];
  /** The heights of the rows beside which OCR saw only paper where others have their range. */
  readonly linesWithoutRange?: readonly number[];
  /** What OCR found wrong with the picture. */
  readonly problem?: PageProblem | null;
}

/** A page as reviewers see it: the frame of its words, at a scale of its own. */
export interface PagePicture {
  readonly number: number;
  readonly width: number;
  readonly height: number;
  readonly jpeg: Uint8Array;
}

export interface PageOptions {
  /** For a second attempt: OCR over any text layer, at a higher resolution. */
  readonly thorough?: boolean;
  /** Throws `OcrNeededError` in place of running OCR, so that a scan holds up no text PDF. */
  readonly textOnly?: boolean;
  /** A folder with other PaddleOCR models: `*det*.onnx`, `*rec*.onnx` and their dictionary, `*.txt`. */
  readonly modelDir?: string;
  readonly threads?: number;
  /** Reads just this page of a PDF, so that a long file can give way to others. */
  readonly onlyPage?: number;
  /** Called before each page is read. */
  readonly onPage?: (number: number, pageCount: number) => void;
  /** Receives the picture of each page that OCR read. */
  readonly onPicture?: (picture: PagePicture) => void;
}
