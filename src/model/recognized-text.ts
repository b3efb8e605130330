import type { Frame, Quad, Size } from './geometry';

/** Geometry is in image pixels, and engines may omit it. */
export interface RecognizedLine {
  text: string;
  frame?: Frame;
  /** Clockwise from the top left of the text as it reads, so it carries the text's rotation. */
  cornerPoints?: Quad;
}

interface RecognizedBlock {
  text: string;
  frame?: Frame;
  lines: RecognizedLine[];
}

export interface RecognizedText {
  text: string;
  blocks: RecognizedBlock[];
}

/** The lines of one page, with the size of the image that their geometry refers to. */
export interface PageText extends Size {
  lines: RecognizedLine[];
}

/** For engines that have no blocks: each line becomes a block of its own. */
export function createRecognizedText(lines: RecognizedLine[]): RecognizedText {
  return {
    text: lines.map((line) => line.text).join('\n'),
    blocks: lines.map((line) => ({ text: line.text, frame: line.frame, lines: [line] })),
  };
}

export function createPageText({ blocks }: RecognizedText, { width, height }: Size): PageText {
  const lines = blocks
    .flatMap((block) => block.lines)
    .map(({ text, frame, cornerPoints }) => ({ text, frame, cornerPoints }));
  return { width, height, lines };
}
