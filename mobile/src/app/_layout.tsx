export { RootLayout as default } from '../features/navigation/root-layout';
export { RenderErrorScreen as ErrorBoundary } from '../features/navigation/render-error-screen';
