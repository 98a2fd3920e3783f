export { AboutScreen as default } from '@/features/privacy';
