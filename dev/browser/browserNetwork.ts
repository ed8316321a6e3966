import type { Services } from '@/platform/Services';
import type { UploadRequest, UploadResponse } from '@/platform/uploader/Uploader';

import type { DevSettingsStore } from '../settings';

const createNetworkError = (): Error => new TypeError('Network request failed');

async function uploadBlob(request: UploadRequest, signal: AbortSignal): Promise<UploadResponse> {
  const body = await (await fetch(request.uri)).blob();
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('PUT', request.url);
    Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress?.(loaded / total);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = () => reject(createNetworkError());
    xhr.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
}

/** While `isOnline` is false, new requests fail, and so do open streams and uploads. */
export function createBrowserNetwork(
  settings: DevSettingsStore,
): Pick<Services, 'fetch' | 'uploader' | 'connectivity'> {
  let connection = new AbortController();

  const connectivity: Services['connectivity'] = {
    isOnline: () => settings.getState().isOnline,
    subscribe: (listener) =>
      settings.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline) listener(isOnline);
      }),
  };

  function updateConnection(isOnline: boolean): void {
    if (isOnline) connection = new AbortController();
    else connection.abort(createNetworkError());
  }
  updateConnection(connectivity.isOnline());
  connectivity.subscribe(updateConnection);

  const addConnectionSignal = (signal?: AbortSignal | null): AbortSignal =>
    signal ? AbortSignal.any([signal, connection.signal]) : connection.signal;

  return {
    connectivity,
    fetch(input, init) {
      const signal = init?.signal ?? (input instanceof Request ? input.signal : null);
      return fetch(input, { ...init, signal: addConnectionSignal(signal) });
    },
    uploader: { uploadFile: (request) => uploadBlob(request, addConnectionSignal(request.signal)) },
  };
}
