export { printedMedicines } from './printedMedicines';
export {
  type PrintContext,
  printContext,
  printedFlag,
  printedPage,
  printedTable,
  withNote,
} from './printedPage';
export { ShareResultButton } from './ShareResultButton';
export { useSharePdf } from './useSharePdf';
