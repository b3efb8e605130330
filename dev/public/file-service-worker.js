// Serves the origin-private file system under /files/, so that a stored file has a plain URI.
const URL_PREFIX = '/files/';

async function respondWithFile(pathname) {
  const segments = pathname.slice(1).split('/').map(decodeURIComponent);
  const fileName = segments.pop();
  try {
    let directory = await navigator.storage.getDirectory();
    for (const segment of segments) directory = await directory.getDirectoryHandle(segment);
    const fileHandle = await directory.getFileHandle(fileName);
    return new Response(await fileHandle.getFile());
  } catch {
    return new Response(null, { status: 404 });
  }
}

self.addEventListener('install', () => self.skipWaiting());

// A page is not controlled on its first load or after a hard reload, so it asks to be claimed.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(URL_PREFIX)) event.respondWith(respondWithFile(pathname));
});
