export { ExportDatesScreen as default } from '@/features/budget';
