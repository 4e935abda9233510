// The browser SDK that @sentry/react-native wraps, without the native layer's 60 KB.
export { captureException, ErrorBoundary, init } from '@sentry/react';
