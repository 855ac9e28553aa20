export { CoachSheet as default } from '@/features/coach/CoachSheet';
