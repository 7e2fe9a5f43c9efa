import { Readable } from 'node:stream';

/** Open Food Facts asks each client to name itself. */
const USER_AGENT = 'Dayring catalogue download';

export interface DownloadProgress {
  receivedBytes: number;
  /** Null when the server sends no Content-Length. */
  totalBytes: number | null;
}

/** Returns the body of `url`, which is read from the network only as fast as it is consumed. */
export function createDownloadStream(
  url: string,
  onProgress: (progress: DownloadProgress) => void,
): Readable {
  async function* readChunks(): AsyncGenerator<Uint8Array> {
    const response = await fetch(url, { headers: { 'User-Agent': USER_AGENT } });
    if (!response.ok || response.body === null)
      throw new Error(`the server answered HTTP ${response.status}`);
    const totalBytes = Number(response.headers.get('Content-Length')) || null;
    let receivedBytes = 0;
    for await (const chunk of response.body) {
      receivedBytes += chunk.length;
      onProgress({ receivedBytes, totalBytes });
      yield chunk;
    }
  }
  return Readable.from(readChunks(), { objectMode: false });
}
