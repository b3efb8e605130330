import { act, render, screen } from '@testing-library/react-native';
import { pdfConverter, PdfConverterHost } from './pdf-converter';

jest.mock('@expo/dom-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost:8081/' }),
}));

function findWebView() {
  return screen.UNSAFE_queryByType('WebView');
}

function startRendering() {
  render(<PdfConverterHost />);
  let result;
  act(() => {
    result = pdfConverter.renderPage(0);
  });
  return result;
}

afterEach(() => act(pdfConverter.terminate));

test('no WebView exists before a PDF is converted', () => {
  render(<PdfConverterHost />);
  expect(findWebView()).toBeNull();
});

test("the page's response resolves the call", async () => {
  const result = startRendering();
  const { injectedJavaScriptObject, onMessage } = findWebView().props;
  const { id } = injectedJavaScriptObject.initialProps.props.request;
  const args = [{ id, result: { jpegBase64: 'AQID', isBlank: false } }];
  const message = { type: '$$native_action', data: { uid: '1', actionId: 'onResponse', args } };
  await onMessage({ nativeEvent: { data: JSON.stringify(message) } });
  expect(await result).toEqual({ jpeg: new Uint8Array([1, 2, 3]), isBlank: false });
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s rejects the call and removes the WebView',
  async (eventName) => {
    const result = startRendering();
    act(() => findWebView().props[eventName]());
    await expect(result).rejects.toThrow('The WebView was terminated');
    expect(findWebView()).toBeNull();
  },
);
