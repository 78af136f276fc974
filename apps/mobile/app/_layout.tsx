export { RootLayout as default } from '@/features/shell/RootLayout';
export { AppFailed as ErrorBoundary } from '@/features/shell/failure-screens';
