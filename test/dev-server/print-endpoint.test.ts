import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { pathToFileURL } from 'node:url';
import { handlePrintRequest } from '../../dev/server/print-endpoint';
import { getSamplePath } from '../fixtures/photos';
import { readPdf } from '../readers/export-readers';
import { printer } from '../stand-ins/printer';

const A4 = { width: 595, height: 842 };

let server;
afterEach(() => server?.close());

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

test.each([
  ['another origin', { origin: 'http://other.example' }],
  ['no origin', {}],
  ['another host name', { origin: 'http://other.example:8081', host: 'other.example:8081' }],
])('the endpoint refuses a request with %s', async (_, headers) => {
  const url = await startServer(handlePrintRequest);

  const request = sendRequest(`${url}/print`, { method: 'POST', headers, agent: false }).end('{}');

  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(403);
});

test('a printed page runs no script', async () => {
  const html = '<p>Static</p><script>document.write("Scripted")</script>';

  expect(readPdf(await printer.printToPdf(html, A4))[0].text).toBe('Static');
});

test('a printed page loads no file', async () => {
  const html = `<img alt="" width="100" src="${pathToFileURL(getSamplePath('cafe'))}">`;

  const pdf = Buffer.from(await printer.printToPdf(html, A4));

  expect(pdf.includes('DCTDecode')).toBe(false);
});

test('a printed page makes no request', async () => {
  const handleRequest = jest.fn((_, response) => response.end());
  const url = await startServer(handleRequest);

  await printer.printToPdf(`<img src="${url}/image.jpg">`, A4);

  expect(handleRequest).not.toHaveBeenCalled();
});
