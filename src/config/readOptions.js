/** Maps each required environment variable to its value. Expo inlines only literal reads. */
function readVariables() {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  };
}

/** Builds the options of `registerApp` from the build's environment variables. */
export function readOptions(variables = readVariables()) {
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
  }
  return {
    firebaseConfig: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    functionsUrl: variables.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/$/, ''),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
}
