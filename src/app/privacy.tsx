export { PolicyPage as default } from '@/features/about/PolicyPage';
