import type { Size } from '../model/geometry';
import { createPageText, type PageText } from '../model/recognized-text';
import type { TextRecognizer, TextScript } from '../ports/text-recognizer';
import { assessLegibility } from './parse/legibility';

/**
 * Reads one page. When the engine's default script gives text but no labelled total, its optional
 * scripts are tried too, and the most legible result is kept.
 *
 * Never rejects: a page that the engine fails on has no lines.
 */
export async function recognizeText(
  textRecognizer: TextRecognizer,
  imageUri: string,
  { width, height }: Size,
): Promise<PageText> {
  const recognizeScript = async (script?: TextScript) => {
    try {
      return createPageText(await textRecognizer.recognize(imageUri, script), { width, height });
    } catch {
      return { width, height, lines: [] };
    }
  };

  let bestPage = await recognizeScript();
  if (bestPage.lines.length === 0 || textRecognizer.optionalScripts.length === 0) return bestPage;
  let best = assessLegibility(bestPage);
  for (const script of textRecognizer.optionalScripts) {
    if (best.hasLabelledTotal) break;
    const page = await recognizeScript(script);
    const legibility = assessLegibility(page);
    if (legibility.hasLabelledTotal || legibility.keywordCount > best.keywordCount) {
      bestPage = page;
      best = legibility;
    }
  }
  return bestPage;
}
