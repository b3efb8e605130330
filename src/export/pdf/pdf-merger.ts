import {
  JpegEmbedder,
  mergeUint8Arrays,
  PDFContext,
  PDFCrossRefSection,
  PDFHexString,
  PDFObjectCopier,
  PDFRef,
  PDFStream,
  PDFTrailer,
  PDFTrailerDict,
  type PDFObject,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { FileWriter } from '../../ports/files';

const WRITE_BUFFER_BYTES = 64_000;

type Serializable = Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>;

/** Resolves to the JPEG that replaces `object`, or to null to keep the object. */
type LoadReplacement = (object: PDFObject) => Promise<Uint8Array | null>;

/** Joins the pages of many PDFs into one file, holding one source and one JPEG in memory at a time. */
export async function openPdfMerger(writer: FileWriter) {
  const encoder = new TextEncoder();
  const context = PDFContext.create();
  const pageTreeRef = context.nextRef();
  const pageRefs: PDFRef[] = [];
  const offsetsByObjectNumber: number[] = [];
  const bufferedChunks: Uint8Array[] = [];
  let fileOffset = 0;
  let flushedOffset = 0;

  function flushBuffer(): Promise<void> {
    flushedOffset = fileOffset;
    return writer.write(mergeUint8Arrays(bufferedChunks.splice(0)));
  }

  /** Small chunks are collected into one write. A large one is written without being copied. */
  async function writeBytes(bytes: Uint8Array): Promise<void> {
    fileOffset += bytes.length;
    if (fileOffset - flushedOffset <= WRITE_BUFFER_BYTES) {
      bufferedChunks.push(bytes);
    } else {
      await flushBuffer();
      await writer.write(bytes);
    }
  }

  /** `prefix` and `suffix` must be ASCII. */
  function writeValue(prefix: string, value: Serializable, suffix: string): Promise<void> {
    const bytes = new Uint8Array(prefix.length + value.sizeInBytes() + suffix.length);
    bytes.set(encoder.encode(prefix));
    value.copyBytesInto(bytes, prefix.length);
    bytes.set(encoder.encode(suffix), bytes.length - suffix.length);
    return writeBytes(bytes);
  }

  async function writeObject({ objectNumber }: PDFRef, object: PDFObject): Promise<void> {
    offsetsByObjectNumber[objectNumber] = fileOffset;
    const prefix = `${objectNumber} 0 obj\n`;
    if (!(object instanceof PDFStream)) return writeValue(prefix, object, '\nendobj\n');
    // The library would copy the stream's contents byte by byte.
    object.updateDict();
    await writeValue(prefix, object.dict, '\nstream\n');
    await writeBytes(object.getContents());
    await writeBytes(encoder.encode('\nendstream\nendobj\n'));
  }

  /** Moves every object of `context` to the file. */
  async function flushObjects(loadReplacement?: LoadReplacement): Promise<void> {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      const jpeg = await loadReplacement?.(object);
      if (jpeg) await (await JpegEmbedder.for(jpeg)).embedIntoContext(context, ref);
      await writeObject(ref, context.lookup(ref) ?? object);
      context.delete(ref);
    }
  }

  await writeValue('', context.header, '\n');
  return {
    /** Returns a function that appends a page of `source`. Shared fonts are written once. */
    openSource(source: PDFContext, loadReplacement: LoadReplacement) {
      const copier = PDFObjectCopier.for(source, context);
      return async function appendPage(page: PDFPage) {
        const pageNode = copier.copy(page.node);
        pageNode.setParent(pageTreeRef);
        pageRefs.push(context.register(pageNode));
        await flushObjects(loadReplacement);
      };
    },

    async finishDocument(title: string) {
      const pageTree = context.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length });
      context.assign(pageTreeRef, pageTree);
      const Root = context.register(context.obj({ Type: 'Catalog', Pages: pageTreeRef }));
      const Info = context.register(context.obj({ Title: PDFHexString.fromText(title) }));
      await flushObjects();

      const crossReferences = PDFCrossRefSection.create();
      offsetsByObjectNumber.forEach((offset, objectNumber) =>
        crossReferences.addEntry(PDFRef.of(objectNumber), offset),
      );
      const trailerDict = context.obj({ Size: offsetsByObjectNumber.length, Root, Info });
      const trailer = PDFTrailer.forLastCrossRefSectionOffset(fileOffset);
      await writeValue('', crossReferences, '\n');
      await writeValue('', PDFTrailerDict.of(trailerDict), '\n');
      await writeValue('', trailer, '\n');
      await flushBuffer();
    },
  };
}
