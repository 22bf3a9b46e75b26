// The browser preview's service worker: it keeps the app's own files, as a phone does.
// The build puts `self.BUILD`, with an id and the list of files, above this line.
const { id, files } = self.BUILD;

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(id).then((cache) => cache.addAll(files)));
});

self.addEventListener('activate', (event) => {
  const dropOldBuilds = async () => {
    for (const name of await caches.keys()) if (name !== id) await caches.delete(name);
    await self.clients.claim();
  };
  event.waitUntil(dropOldBuilds());
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const kept = (path) => caches.match(path, { cacheName: id });
  const path = decodeURI(new URL(request.url).pathname);
  if (request.mode === 'navigate') {
    event.respondWith(fetch(request).catch(() => kept('/index.html')));
  } else if (files.includes(path)) {
    event.respondWith(kept(path).then((response) => response ?? fetch(request)));
  }
});
