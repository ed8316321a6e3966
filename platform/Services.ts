import type { Billing } from './billing/Billing';
import type { Cipher } from './cipher/Cipher';
import type { Clock } from './clock/Clock';
import type { Connectivity } from './connectivity/Connectivity';
import type { Decoder } from './decoder/Decoder';
import type { ErrorReporter } from './errors/ErrorReporter';
import type { FileStore } from './files/FileStore';
import type { IdentityProvider } from './identity/IdentityProvider';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { Player } from './player/Player';
import type { Recorder } from './recorder/Recorder';
import type { Reminder } from './reminder/Reminder';
import type { ShareSheet } from './sharing/ShareSheet';
import type { KeyValueStore, SecureStore } from './storage/KeyValueStore';
import type { Transcriber } from './transcriber/Transcriber';
import type { Uploader } from './uploader/Uploader';

export interface AppConfig {
  apiUrl: string;
  contactEmail: string;
  version: string;
}

/** Device capabilities that an entry point constructs and passes to `AppRoot`. */
export interface Services {
  config: AppConfig;
  fetch: typeof fetch;
  uploader: Uploader;
  identity: IdentityProvider;
  billing: Billing;
  recorder: Recorder;
  player: Player;
  decoder: Decoder;
  transcriber: Transcriber;
  files: FileStore;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  cipher: Cipher;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clock: Clock;
  errorReporter: ErrorReporter;
  reminder: Reminder;
  shareSheet: ShareSheet;
}

/** The services that depend only on the device, not on a server or store account. */
export type DeviceServices = Omit<Services, 'config' | 'identity' | 'billing'>;
