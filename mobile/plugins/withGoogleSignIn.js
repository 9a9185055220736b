const withNitroGoogleSignIn = require('react-native-nitro-google-signin/app.plugin.js');

/** The package's plugin also readies the Podfile, so it must run where Google sign-in is not set up. */
module.exports = function withGoogleSignIn(config) {
  const clientId =
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'none.apps.googleusercontent.com';
  return withNitroGoogleSignIn(config, { iosUrlScheme: clientId.split('.').reverse().join('.') });
};
