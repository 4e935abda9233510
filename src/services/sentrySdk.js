export { captureException, ErrorBoundary, init } from '@sentry/react-native';
