import { Platform } from 'react-native';

let mockSharedPayloads = [];

jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockSharedPayloads,
  clearSharedPayloads: () => (mockSharedPayloads = []),
}));

const SHARE_URL = 'app.receiptscanningorganizer://expo-sharing';
const CONTENT_URI = 'content://mail.provider/attachments/March%20invoice.pdf';

beforeEach(() => jest.resetModules());

/** Subscribes as a newly started app does, with `initialUrl` as the URL that started it. */
async function startListening(initialUrl = null) {
  const { Linking } = jest.requireActual('react-native');
  const { incomingFiles } = jest.requireActual('./incoming-files');
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const receivedFiles = [];
  async function subscribe() {
    incomingFiles.subscribe((files) => receivedFiles.push(...files));
    await Linking.getInitialURL();
  }
  await subscribe();
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return { receivedFiles, subscribe, emitUrl: (url) => listener({ url }) };
}

function createInboxFile() {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const file = new File(Paths.document, 'Inbox', 'March invoice.pdf');
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function createOpenedUrl() {
  return Platform.OS === 'ios' ? createInboxFile().uri : CONTENT_URI;
}

test('a file opened in the running app is delivered under its name', async () => {
  const { receivedFiles, emitUrl } = await startListening();
  const uri = createOpenedUrl();
  emitUrl(uri);
  expect(receivedFiles).toMatchObject([{ uri, name: 'March invoice.pdf' }]);
});

test('the file that started the app is delivered once, however often the app subscribes', async () => {
  const { receivedFiles, subscribe } = await startListening(createOpenedUrl());
  await subscribe();
  expect(receivedFiles).toHaveLength(1);
});

test.each(['https://example.com/invoice.pdf', 'file:///data/app/databases/receipts.db'])(
  '%s is ignored, whether opened or shared',
  async (url) => {
    const { receivedFiles, emitUrl } = await startListening();
    mockSharedPayloads = [{ value: url }];
    emitUrl(url);
    expect(receivedFiles).toEqual([]);
  },
);

if (Platform.OS === 'ios') {
  test('releasing a file deletes its copy in the Inbox', async () => {
    const inboxFile = createInboxFile();
    const { receivedFiles } = await startListening(inboxFile.uri);
    await receivedFiles[0].release();
    expect(inboxFile.exists).toBe(false);
  });
} else {
  test('shared files are delivered once', async () => {
    const { receivedFiles, emitUrl } = await startListening();
    mockSharedPayloads = [{ value: CONTENT_URI }, { value: 'content://media/images/1042' }];
    emitUrl(SHARE_URL);
    emitUrl(SHARE_URL);
    expect(receivedFiles.map(({ name }) => name)).toEqual(['March invoice.pdf', 'Shared file']);
  });

  test('files shared before the app subscribed are delivered', async () => {
    mockSharedPayloads = [{ value: CONTENT_URI }];
    const { receivedFiles } = await startListening();
    expect(receivedFiles).toMatchObject([{ uri: CONTENT_URI }]);
  });
}
