export { PhraseCategoriesScreen as default } from '@/features/phrases';
