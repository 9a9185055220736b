/* eslint-disable @typescript-eslint/no-require-imports -- each is loaded at first use, not at start-up */

export const notifications = (): typeof import('expo-notifications') =>
  require('expo-notifications');

export const fileSystem = (): typeof import('expo-file-system') => require('expo-file-system');

export const sharing = (): typeof import('expo-sharing') => require('expo-sharing');

export const appleSignIn = (): typeof import('expo-apple-authentication') =>
  require('expo-apple-authentication');

/** Loading this without its native half, as in Expo Go, is fatal. */
export const googleSignIn = (): typeof import('react-native-nitro-google-signin') =>
  require('react-native-nitro-google-signin');
