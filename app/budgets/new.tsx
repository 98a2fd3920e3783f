export { NewBudgetScreen as default } from '@/features/budget';
