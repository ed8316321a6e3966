import { File } from 'expo-file-system';

import type { Uploader } from './Uploader';

export const expoUploader: Uploader = {
  async uploadFile({ uri, url, headers, onProgress, signal }) {
    const { status, body } = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // On iOS, the transfer continues while the app is suspended.
      sessionType: 'background',
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
      },
    });
    return { status, body };
  },
};
