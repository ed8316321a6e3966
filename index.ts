import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app/AppRoot';
import { StoreBilling } from '@/modules/store-billing';
import { createStoreBilling } from '@/platform/billing/storeBilling';
import { createAppConfig, requireHttpsUrl } from '@/platform/config';
import { createPhoneServices } from '@/platform/createPhoneServices';
import { platformIdentity } from '@/platform/identity/platformIdentity';
import type { Services } from '@/platform/Services';

const services: Services = {
  ...createPhoneServices(),
  config: createAppConfig(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL)),
  identity: platformIdentity,
  billing: createStoreBilling(StoreBilling),
};

registerRootComponent(() => createElement(AppRoot, { services }));
