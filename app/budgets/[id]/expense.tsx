export { ExpenseScreen as default } from '@/features/budget';
