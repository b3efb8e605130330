import { PdfBridge } from './bridge';

const OPEN_RESULT = { status: 'open', pageCount: 1 };

function waitForRequest(bridge) {
  return new Promise((resolve) => bridge.subscribe(() => resolve(bridge.getRequest())));
}

test('a large document crosses the bridge whole, in several chunks', async () => {
  const base64 = Buffer.alloc(1_000_001, 'receipt').toString('base64');
  const bridge = new PdfBridge(async () => base64);
  void bridge.openDocument('a.pdf');
  const { chunkCount } = (await waitForRequest(bridge)).command;
  const chunks = Array.from({ length: chunkCount }, (_, index) => bridge.readChunk(index));
  expect(chunkCount).toBe(3);
  expect((await Promise.all(chunks)).join('') === base64).toBe(true);
});

test('a response to an earlier request is ignored', async () => {
  const bridge = new PdfBridge(async () => '');
  const result = bridge.openDocument('a.pdf');
  const { id } = await waitForRequest(bridge);
  await bridge.receiveResponse({ id: id - 1, result: { status: 'damaged' } });
  await bridge.receiveResponse({ id, result: OPEN_RESULT });
  expect(await result).toEqual(OPEN_RESULT);
});

test('an error in the page rejects the call', async () => {
  const bridge = new PdfBridge(async () => '');
  const result = bridge.renderPage(0);
  void bridge.receiveResponse({ id: bridge.getRequest().id, errorMessage: 'Bad XRef entry' });
  await expect(result).rejects.toThrow('renderPage failed: Bad XRef entry');
});
