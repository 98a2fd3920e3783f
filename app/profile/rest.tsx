export { RestRuleScreen as default } from '@/features/limits';
