export { PhrasebookScreen as default } from '@/features/phrases';
