export { TrendsTab as default } from '@/features/trends/TrendsTab';
