export { FindingNotices } from './FindingNotices';
export { LimitsScreen } from './LimitsScreen';
export { RestRuleRow } from './RestRuleRow';
export { RestRuleScreen } from './RestRuleScreen';
export { loadFindings } from './store';
