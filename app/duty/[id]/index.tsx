export { DutyDetailScreen as default } from '@/features/schedule';
