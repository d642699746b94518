import type { HttpClient } from './client';

export async function getOrCreateTrackingUrl(api: HttpClient, loadId: string): Promise<string> {
  const { url } = await api.sendRequest((routes) =>
    routes.loads[':id']['tracking-link'].$post({ param: { id: loadId } }),
  );
  return url;
}

export async function deleteTrackingLink(api: HttpClient, loadId: string): Promise<void> {
  await api.sendRequest((routes) =>
    routes.loads[':id']['tracking-link'].$delete({ param: { id: loadId } }),
  );
}
