export { CalledOutScreen as default } from '@/features/duties';
