import { blurPlane, type Plane } from '../grid';
import type { Blocks } from '../measure/measure-photo';

/**
 * The text map's inputs. Text is strong ink between blank cells on a smooth surface, unlike fabric
 * or stone. Hue is left out, so that text in a coloured shadow is still found.
 */
export function extractTextFeatures(blocks: Blocks): Plane[] {
  const { ink, minInk, maxInk, coherence, roughness } = blocks;
  const letterLikeness = maxInk.map(
    (value, index) =>
      (value - minInk[index]!) * value * (1 - coherence[index]!) * (1 - roughness[index]!),
  );
  return [
    ink,
    minInk,
    maxInk,
    coherence,
    roughness,
    blocks.lightness,
    blurPlane(letterLikeness, blocks, 1),
    blurPlane(letterLikeness, blocks, 3),
    blurPlane(ink, blocks, 2),
    blurPlane(minInk.map(Math.sqrt), blocks, 2),
    blurPlane(coherence, blocks, 1),
    blurPlane(roughness, blocks, 2),
  ];
}
