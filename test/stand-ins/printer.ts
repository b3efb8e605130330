import { createChromiumPrinter } from '../../dev/server/chromium-printer';

/** Prints with the local Chromium, which closes after the test file that imports this. */
export const printer = createChromiumPrinter();

afterAll(() => printer.close());
