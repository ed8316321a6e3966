export interface UploadRequest {
  /** URI of a temporary file. */
  uri: string;
  url: string;
  headers: Record<string, string>;
  /** Receives the fraction of bytes sent, in 0..1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /** Sends the file as the body of a PUT. Rejects only on network failure or abort. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}
