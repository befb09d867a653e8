import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a folder on loopback with no special headers, as any static host would. */
export function serve(folder) {
  const server = createServer(sirv(folder, { dev: true }));
  return new Promise((resolve) => {
    server.listen(0, '127.0.0.1', () =>
      resolve({
        url: `http://127.0.0.1:${server.address().port}`,
        close() {
          server.closeAllConnections();
          server.close();
        },
      }),
    );
  });
}
