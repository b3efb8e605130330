import type { IncomingMessage, ServerResponse } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { z } from 'zod';
import { createChromiumPrinter } from './chromium-printer';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

const printRequestSchema = z.object({
  html: z.string(),
  pageSize: z.object({ width: z.int().positive(), height: z.int().positive() }),
});

const printer = createChromiumPrinter();

/** The host check rejects another site's name that resolves to this machine. */
function isSameOrigin({ headers: { host = '', origin } }: IncomingMessage): boolean {
  return LOOPBACK_HOST.test(host) && origin === `http://${host}`;
}

/** Answers `POST /print`, whose JSON body holds the parameters of `Printer.printToPdf`. */
export async function handlePrintRequest(request: IncomingMessage, response: ServerResponse) {
  if (request.method !== 'POST' || !isSameOrigin(request)) {
    response.writeHead(403).end('Only same-origin POST requests are accepted');
    return;
  }
  try {
    const { html, pageSize } = printRequestSchema.parse(await readJson(request));
    const pdf = await printer.printToPdf(html, pageSize);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}
