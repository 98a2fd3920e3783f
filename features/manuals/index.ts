export { EditManualScreen } from './EditManualScreen';
export { ImportManualsScreen } from './importing/ImportManualsScreen';
export { ManualCategoryScreen } from './ManualCategoryScreen';
export { ManualsScreen } from './ManualsScreen';
export { ManualScreen } from './reading/ManualScreen';
