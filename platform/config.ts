import Constants from 'expo-constants';

import type { AppConfig } from './Services';

const DEFAULT_CONTACT_EMAIL = 'support@saywell.example';

export function createAppConfig(apiUrl: string): AppConfig {
  return {
    apiUrl: apiUrl.trim().replace(/\/+$/, ''),
    contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL || DEFAULT_CONTACT_EMAIL,
    version: Constants.expoConfig?.version ?? 'unknown',
  };
}

/** Session tokens and audio go to `apiUrl`, so a production build accepts only HTTPS. */
export function requireHttpsUrl(apiUrl = ''): string {
  if (!/^https:\/\/[^\s/]+/i.test(apiUrl.trim())) {
    throw new Error(`EXPO_PUBLIC_API_URL="${apiUrl}" is not an https:// address`);
  }
  return apiUrl;
}
