import { toByteArray } from 'base64-js';
import type { PdfConverter } from '../../ports/pdf-converter';
import type { PdfCommand, PdfRequest, PdfResponse, PdfResults } from './messages';

/** A multiple of 4, so that each chunk is valid base64. */
const CHUNK_LENGTH = 512 * 1024;

/** Turns calls of the `PdfConverter` port into requests, which a WebView host passes to the page. */
export class PdfBridge implements PdfConverter {
  private request: PdfRequest | null = null;
  private requestCount = 0;
  private webViewId = 0;
  private documentBase64 = '';
  private resolveResponse?: (response: PdfResponse) => void;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly readBase64: (path: string) => Promise<string>) {}

  async openDocument(path: string) {
    this.documentBase64 = await this.readBase64(path);
    const chunkCount = Math.ceil(this.documentBase64.length / CHUNK_LENGTH);
    const result = await this.sendCommand({ method: 'openDocument', chunkCount });
    this.documentBase64 = '';
    return result;
  }

  readPageText(pageIndex: number) {
    return this.sendCommand({ method: 'readPageText', pageIndex });
  }

  async renderPage(pageIndex: number) {
    const { jpegBase64, isBlank } = await this.sendCommand({ method: 'renderPage', pageIndex });
    return { jpeg: toByteArray(jpegBase64), isBlank };
  }

  terminate = () => {
    const errorMessage = 'The WebView was terminated';
    if (this.request) this.resolveResponse?.({ id: this.request.id, errorMessage });
    this.documentBase64 = '';
    this.webViewId += 1;
    this.setRequest(null);
  };

  /** The latest request, or null while no WebView is needed. */
  getRequest = () => this.request;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readChunk = async (index: number) =>
    this.documentBase64.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);

  receiveResponse = async (response: PdfResponse) => {
    if (response.id === this.request?.id) this.resolveResponse?.(response);
  };

  private setRequest(request: PdfRequest | null) {
    this.request = request;
    for (const listener of this.listeners) listener();
  }

  private async sendCommand<Command extends PdfCommand>(command: Command) {
    const response = await new Promise<PdfResponse>((resolve) => {
      this.resolveResponse = resolve;
      this.requestCount += 1;
      this.setRequest({ id: this.requestCount, webViewId: this.webViewId, command });
    });
    if ('errorMessage' in response) {
      throw new Error(`${command.method} failed: ${response.errorMessage}`);
    }
    return response.result as PdfResults[Command['method']];
  }
}
