export { TagsSheet as default } from '@/features/journal/TagsSheet';
