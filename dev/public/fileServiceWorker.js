// Serves the files that dev/services/fileStorage.ts keeps in Cache Storage, so that their URIs
// work as image and audio sources.

async function createFileResponse(request) {
  const response = await caches.match(request.url);
  if (!response) return new Response(null, { status: 404 });

  // An audio element can seek only in a source that answers range requests.
  const range = /^bytes=(\d+)-/.exec(request.headers.get('Range') ?? '');
  if (!range) return response;
  const blob = await response.blob();
  const offset = Number(range[1]);
  return new Response(blob.slice(offset), {
    status: 206,
    headers: { 'Content-Range': `bytes ${offset}-${blob.size - 1}/${blob.size}` },
  });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (new URL(event.request.url).pathname.startsWith('/files/')) {
    event.respondWith(createFileResponse(event.request));
  }
});
