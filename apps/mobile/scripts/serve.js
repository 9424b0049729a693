const { createReadStream, existsSync, statSync } = require('node:fs');
const { createServer } = require('node:http');
const { extname, join, normalize } = require('node:path');

const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.json': 'text/plain',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

/** Serves a web export on this machine only. Every route is the one page. */
function serve(folder, port = 0) {
  const server = createServer((request, response) => {
    const asked = join(
      folder,
      normalize(decodeURIComponent(new URL(request.url, 'http://localhost').pathname)),
    );
    const file = existsSync(asked) && statSync(asked).isFile() ? asked : join(folder, 'index.html');
    response.writeHead(200, { 'content-type': TYPES[extname(file)] ?? 'application/octet-stream' });
    createReadStream(file).pipe(response);
  });
  return new Promise((resolve) => {
    server.listen(port, '127.0.0.1', () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() }),
    );
  });
}

module.exports = { serve };
