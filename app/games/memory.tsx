export { MemoryScreen as default } from '@/features/games';
