import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

/** Adds the entitlements and the URL scheme of the sign-in methods that the environment sets up. */
const withSignIn: ConfigPlugin = (config) => {
  const passkeyDomain = process.env.PASSKEY_DOMAIN;
  const googleClientId: string | undefined = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

  config.ios = { ...config.ios, usesAppleSignIn: true };
  if (passkeyDomain) config.ios.associatedDomains = [`webcredentials:${passkeyDomain}`];

  const plugins: Parameters<typeof withPlugins>[1] = ['expo-apple-authentication'];
  if (googleClientId) {
    const iosUrlScheme = googleClientId.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  return withPlugins(config, plugins);
};

export default withSignIn;
