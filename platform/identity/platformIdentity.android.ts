import { createGoogleIdentity } from './googleIdentity';

export const platformIdentity = createGoogleIdentity(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID);
