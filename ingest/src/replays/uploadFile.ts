import { createReadStream } from 'node:fs';
import http from 'node:http';
import https from 'node:https';

const SOCKET_IDLE_TIMEOUT_MS = 120_000;

interface UploadRequest {
  filePath: string;
  sizeBytes: number;
  uploadUrl: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Uses node:http rather than fetch, which keeps a copy of a streamed body in memory. */
export function uploadFile(upload: UploadRequest): Promise<void> {
  const transport = upload.uploadUrl.startsWith('https:') ? https : http;
  return new Promise((resolve, reject) => {
    const request = transport.request(upload.uploadUrl, {
      method: 'PUT',
      headers: { ...upload.headers, 'content-length': upload.sizeBytes },
      timeout: SOCKET_IDLE_TIMEOUT_MS,
      signal: upload.signal,
    });
    const fileStream = createReadStream(upload.filePath);
    request.on('response', (response) => {
      response.resume();
      if (response.statusCode === 200) resolve();
      else request.destroy(new Error(`Upload refused: status=${response.statusCode}`));
    });
    request.on('timeout', () =>
      request.destroy(new Error(`Upload timed out: timeoutMs=${SOCKET_IDLE_TIMEOUT_MS}`)),
    );
    request.on('error', reject);
    request.on('close', () => fileStream.destroy());
    fileStream.on('error', (error) => request.destroy(error));
    fileStream.pipe(request);
  });
}
