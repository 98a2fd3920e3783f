export { BudgetsScreen as default } from '@/features/budget';
