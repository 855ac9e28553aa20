export { RecoveryScreen as ErrorBoundary } from '@/features/shell/RecoveryScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

// A link from a widget or a notification opens over the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
