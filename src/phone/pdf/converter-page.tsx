'use dom';

import { fromByteArray, toByteArray } from 'base64-js';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { converter } from '../../pdf/converter';
import type { PdfCommand, PdfRequest, PdfResponse, PdfResult } from './messages';

type ChunkReader = (index: number) => Promise<string>;

interface ConverterPageProps {
  request: PdfRequest;
  readChunk: ChunkReader;
  onResponse: (response: PdfResponse) => Promise<void>;
  dom?: DOMProps;
}

async function readDocumentBytes(chunkCount: number, readChunk: ChunkReader): Promise<Uint8Array> {
  const chunks: string[] = [];
  for (let index = 0; index < chunkCount; index++) chunks.push(await readChunk(index));
  return toByteArray(chunks.join(''));
}

async function runCommand(command: PdfCommand, readChunk: ChunkReader): Promise<PdfResult> {
  switch (command.method) {
    case 'openDocument':
      return converter.openDocument(await readDocumentBytes(command.chunkCount, readChunk));
    case 'readPageText':
      return converter.readPageText(command.pageIndex);
    case 'renderPage': {
      const { jpeg, isBlank } = await converter.renderPage(command.pageIndex);
      return { jpegBase64: fromByteArray(jpeg), isBlank };
    }
  }
}

/** Runs in a WebView and draws nothing. Expo bundles it, and pdf.js, apart from the Hermes code. */
export default function ConverterPage({ request, readChunk, onResponse }: ConverterPageProps) {
  const answerRequest = useEffectEvent(async (id: number) => {
    try {
      await onResponse({ id, result: await runCommand(request.command, readChunk) });
    } catch (error) {
      await onResponse({ id, errorMessage: String(error) });
    }
  });
  // The bridge sends equal props repeatedly, so only a new id starts work.
  useEffect(() => void answerRequest(request.id), [request.id]);
  return null;
}
