import { printToFileAsync } from 'expo-print';
import { files } from './files';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('./files', () => ({ files: { remove: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.bytes = async () => `bytes of ${uri}`;
    }
  },
}));

const A4 = { width: 595, height: 842 };
/** `FilePrintResult`, as ExpoPrintToFile.swift and PrintModule.kt build it. */
const PRINT_RESULT = { uri: 'file:///cache/Print/1f0c.pdf', numberOfPages: 1, base64: null };

beforeEach(() => {
  jest.useFakeTimers();
  files.remove.mockClear();
  printToFileAsync.mockReset().mockResolvedValue(PRINT_RESULT);
});

afterEach(() => jest.useRealTimers());

test('returns the bytes of the printed file', async () => {
  expect(await printer.printToPdf('<p>', A4)).toBe(`bytes of ${PRINT_RESULT.uri}`);
});

test("passes the page size, and turns off Android's font scaling", async () => {
  await printer.printToPdf('<p>', A4);

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', ...A4, textZoom: 100 });
});

test("removes the library's output directory after a failure", async () => {
  printToFileAsync.mockRejectedValue(new Error('An error occured while writing the PDF data'));

  await expect(printer.printToPdf('<p>', A4)).rejects.toThrow('writing the PDF data');

  expect(files.remove).toHaveBeenCalledWith('cache/Print');
});

test('a call that never settles times out', async () => {
  printToFileAsync.mockReturnValue(new Promise(() => {}));

  const failure = printer.printToPdf('<p>', A4).catch((error) => error);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await failure).toMatchObject({ name: 'TimeoutError' });
});

test('a second call starts only when the first has finished', async () => {
  let finishFirstCall;
  printToFileAsync.mockReturnValueOnce(new Promise((resolve) => (finishFirstCall = resolve)));

  const results = Promise.all([printer.printToPdf('1', A4), printer.printToPdf('2', A4)]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);

  finishFirstCall(PRINT_RESULT);
  await results;
  expect(printToFileAsync).toHaveBeenCalledTimes(2);
});
