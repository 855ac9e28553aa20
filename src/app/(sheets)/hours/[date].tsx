export { HoursSheet as default } from '@/features/night/HoursSheet';
