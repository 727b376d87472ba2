export { ErrorScreen as ErrorBoundary } from '@/features/shell/error-screen';
export { RootLayout as default } from '@/features/shell/root-layout';
