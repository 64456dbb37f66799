const { createReadStream } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');

const serveStatic = require('serve-static');

const EXPORT_DIRECTORY = path.join(__dirname, '../dev/dist');

const port = Number(process.argv[2]);
const serveFile = serveStatic(EXPORT_DIRECTORY);

// A path that names no file is a route of the app. `expo serve` answers those with 404.
createServer((request, response) => {
  serveFile(request, response, () => {
    response.setHeader('Content-Type', 'text/html');
    createReadStream(path.join(EXPORT_DIRECTORY, 'index.html')).pipe(response);
  });
}).listen(port, 'localhost');
