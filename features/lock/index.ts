export { EraseScreen } from './EraseScreen';
export { LockGate } from './LockGate';
export { SecurityScreen } from './SecurityScreen';
export { loadLock } from './store';
