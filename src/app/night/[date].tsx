export { NightScreen as default } from '@/features/night/NightScreen';
