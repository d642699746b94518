import type { FileService } from '@/services/files';

/**
 * Returns a factory of file services whose URIs are blob URLs. Durable files are kept in Cache
 * Storage, so that they survive a reload as they survive a restart on a phone.
 */
export async function openBrowserFiles(): Promise<(deviceFetch: typeof fetch) => FileService> {
  const cache = await caches.open('durable-files');
  const uriByFileName = new Map<string, string>();
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request))?.blob();
    if (blob) uriByFileName.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
  }

  return (deviceFetch) => ({
    async saveDurableFile(sourceUri, fileName) {
      const blob = await readBlob(sourceUri);
      await cache.put(`/${fileName}`, new Response(blob));
      uriByFileName.set(fileName, URL.createObjectURL(blob));
    },
    getDurableUri: (fileName) => uriByFileName.get(fileName) ?? '',
    deleteDurableFile(fileName) {
      uriByFileName.delete(fileName);
      void cache.delete(`/${fileName}`);
    },
    hasFile: (uri) => uri !== '',
    async writeCacheFile(fileName, bytes) {
      const type = fileName.endsWith('.pdf') ? 'application/pdf' : '';
      return URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }));
    },
    copyToCache: async (sourceUri) => sourceUri,
    clearCache() {},
    async uploadFile({ uri, url, method, headers, signal }) {
      const response = await deviceFetch(url, {
        method,
        headers,
        signal,
        body: await readBlob(uri),
      });
      return { status: response.status, body: await response.text() };
    },
  });
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
