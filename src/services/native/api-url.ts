import Constants from 'expo-constants';

export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
  if (__DEV__) {
    const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
    return configuredUrl ?? `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address in a release build, received ${configuredUrl}`);
  }
  return configuredUrl;
}
