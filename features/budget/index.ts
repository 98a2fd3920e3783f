export { LayoverBudgetRow } from './BudgetCards';
export { EditBudgetScreen, NewBudgetScreen } from './BudgetForm';
export { BudgetScreen } from './BudgetScreen';
export { BudgetsScreen } from './BudgetsScreen';
export { ExpenseScreen } from './ExpenseForm';
export { ExportDatesScreen, ExportTripScreen } from './ExportScreen';
