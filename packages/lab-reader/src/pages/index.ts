export { OcrNeededError, UnreadableFileError } from './errors';
export type { Box, PageOptions, PagePicture } from './page';
export { heicToJpeg, readPages, renderTextPages } from './readPages';
