export { OcrNeededError, UnreadableFileError } from './errors';
export type { Box, Page, PageOptions, PagePicture, PlacedWord } from './page';
export { heicToJpeg, readPages, renderTextPages } from './readPages';
