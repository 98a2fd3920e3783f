export { EditManualScreen as default } from '@/features/manuals';
