export { EraseScreen as default } from '@/features/lock';
