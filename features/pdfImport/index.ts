export { PdfImport, type ImportExits } from './PdfImport';
export type { ReadFile } from './usePdfReading';
