export { ImportManualsScreen as default } from '@/features/manuals';
