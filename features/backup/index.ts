export { BackupRow } from './BackupRow';
export { BackupScreen } from './BackupScreen';
export { RestoreButton } from './RestoreButton';
export { applyStagedSettings } from './store';
