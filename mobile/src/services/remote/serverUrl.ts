import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;

function developmentUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_PORT}`;
}

/** Empty in a release built without the setting: every call then fails as offline. */
export const serverUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '') ||
  (__DEV__ ? developmentUrl() : '');
