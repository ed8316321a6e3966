import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createAppConfig } from '@/platform/config';
import type { DeviceServices, Services } from '@/platform/Services';

import { type DevSettingsStore, loadDevSettings } from './settings';
import { createFakeBilling } from './standins/fakeBilling';
import { createFakeIdentity } from './standins/fakeIdentity';

const DEV_API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '5050';

function getDevApiUrl(): string {
  const host = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${host ?? 'localhost'}`);
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEV_API_PORT}`;
}

/** Each set of adapters is imported on demand, because its libraries fail on the other platform. */
async function createDeviceServices(settings: DevSettingsStore): Promise<DeviceServices> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return createBrowserServices(settings);
  }
  const { createPhoneServices } = await import('./phoneServices');
  return createPhoneServices();
}

export async function createDevEnvironment(): Promise<{
  services: Services;
  settings: DevSettingsStore;
}> {
  const settings = await loadDevSettings(AsyncStorage);
  const deviceServices = await createDeviceServices(settings);
  const services: Services = {
    ...deviceServices,
    config: createAppConfig(getDevApiUrl()),
    identity: createFakeIdentity(settings),
    billing: createFakeBilling(settings, AsyncStorage, deviceServices.cipher.generateUuid),
  };
  return { services, settings };
}
