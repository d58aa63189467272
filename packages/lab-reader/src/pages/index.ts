export { OcrNeededError, PAGE_PROBLEMS, UnreadableFileError } from './errors';
export type { Box, Page, PageOptions, PagePicture } from './page';
export { countPages, heicToJpeg, isOversized, readPages, renderTextPages } from './readPages';
