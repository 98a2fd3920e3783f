export { ManualCategoryScreen as default } from '@/features/manuals';
