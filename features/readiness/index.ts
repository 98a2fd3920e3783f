export { BriefingScreen } from './BriefingScreen';
export { ChecklistRow, ReadyBadge } from './ChecklistRow';
export { ChecklistScreen } from './ChecklistScreen';
export { ExpiryWarning } from './ExpiryWarning';
export { ReadinessScreen } from './ReadinessScreen';
export { loadChecklists } from './store';
