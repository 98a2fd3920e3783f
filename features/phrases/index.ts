export { languagesOfCountry } from './languages';
export { PhrasebookScreen } from './PhrasebookScreen';
export { PhraseCategoriesScreen } from './PhraseCategoriesScreen';
export { PhraseListScreen } from './PhraseListScreen';
export { ShowPhraseScreen } from './ShowPhraseScreen';
