export { NewDutyScreen as default } from '@/features/duties';
