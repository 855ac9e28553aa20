export { ReferencesSheet as default } from '@/features/references/ReferencesSheet';
