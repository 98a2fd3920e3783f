export { EditDutyScreen as default } from '@/features/duties';
