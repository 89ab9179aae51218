import '../global.css';

export { AppErrorScreen as ErrorBoundary } from '../features/navigation/AppErrorScreen';
export { RootLayout as default } from '../features/navigation/RootLayout';
