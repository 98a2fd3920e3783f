export { createPause } from './pause';
export { PdfImport, type ImportExits } from './PdfImport';
export type { ReadFile } from './usePdfReading';
export { ReadingProgress } from './ReadingProgress';
