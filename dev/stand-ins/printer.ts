import type { Printer } from '../../src/ports/printer';

/** A page can't print itself to a file, so the dev server does it. */
export const printer: Printer = {
  async printToPdf(html, pageSize) {
    const response = await fetch('/print', {
      method: 'POST',
      body: JSON.stringify({ html, pageSize }),
    });
    if (!response.ok) {
      throw new Error(`POST /print returned status ${response.status}: ${await response.text()}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
};
