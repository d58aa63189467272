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
}

/** A page turned upright and straightened, so that the words of a printed line share a height. */
export interface Page {
  /** From 1. */
  readonly number: number;
  readonly width: number;
  readonly height: number;
  readonly source: 'text' | 'ocr';
  readonly words: readonly PlacedWord[];
}
