export { EditBudgetScreen as default } from '@/features/budget';
