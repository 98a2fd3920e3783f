export { ExportTripScreen as default } from '@/features/budget';
