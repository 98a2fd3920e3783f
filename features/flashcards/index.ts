export { CardImportScreen } from './cardImport/CardImportScreen';
export { EditCardScreen, NewCardScreen } from './CardScreens';
export { DeckScreen } from './DeckScreen';
export { DecksScreen } from './DecksScreen';
export { NewDeckScreen } from './NewDeckScreen';
export { StudyScreen } from './study/StudyScreen';
