export { JournalSheet as default } from '@/features/journal/JournalSheet';
