import type { Size } from '../../../model/geometry';
import type { ColorPlanes } from './cells';
import type { Plane } from '../grid';

/** For each cell, the Sobel gradient of the colour plane that changes most there. */
export interface Gradients extends Size {
  xComponents: Plane;
  yComponents: Plane;
  /** The height of the step, at a step edge. */
  magnitudes: Plane;
}

const SOBEL_GAIN = 4;

export function computeGradients(cells: ColorPlanes): Gradients {
  const { width, height } = cells;
  const xComponents = new Float32Array(width * height);
  const yComponents = new Float32Array(width * height);
  const squaredMagnitudes = new Float32Array(width * height);
  for (const plane of [cells.lightness, cells.yellowness, cells.redness]) {
    for (let y = 1; y < height - 1; y++) {
      // The kernel is separable, so each column's sum and difference serve three cells.
      let leftSum = 0;
      let centerSum = 0;
      let leftDifference = 0;
      let centerDifference = 0;
      for (let x = 0, index = y * width; x < width; x++, index++) {
        const above = plane[index - width]!;
        const below = plane[index + width]!;
        const rightSum = above + 2 * plane[index]! + below;
        const rightDifference = below - above;
        const dx = (rightSum - leftSum) / SOBEL_GAIN;
        const dy = (leftDifference + 2 * centerDifference + rightDifference) / SOBEL_GAIN;
        const squaredMagnitude = dx * dx + dy * dy;
        if (x >= 2 && squaredMagnitude > squaredMagnitudes[index - 1]!) {
          squaredMagnitudes[index - 1] = squaredMagnitude;
          xComponents[index - 1] = dx;
          yComponents[index - 1] = dy;
        }
        leftSum = centerSum;
        centerSum = rightSum;
        leftDifference = centerDifference;
        centerDifference = rightDifference;
      }
    }
  }
  return { width, height, xComponents, yComponents, magnitudes: squaredMagnitudes.map(Math.sqrt) };
}
