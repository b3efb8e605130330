import type { Plane } from './grid';

export interface Neuron {
  bias: number;
  weights: number[];
}

/** A perceptron with one hidden layer of rectified linear units and one linear output. */
export interface Network {
  hidden: Neuron[];
  output: Neuron;
}

/** Takes four inputs in each pass, which halves the time in an interpreter such as Hermes. */
export function applyNeuron({ bias, weights }: Neuron, inputs: Plane[]): Plane {
  if (inputs.length !== weights.length) {
    throw new Error(`Expected ${weights.length} inputs, received ${inputs.length}`);
  }
  const sampleCount = inputs[0]!.length;
  const sums = new Float32Array(sampleCount).fill(bias);
  for (let offset = 0; offset < inputs.length; offset += 4) {
    const a = inputs[offset]!;
    const [b = a, c = a, d = a] = inputs.slice(offset + 1);
    const [weightA = 0, weightB = 0, weightC = 0, weightD = 0] = weights.slice(offset);
    for (let index = 0; index < sampleCount; index++) {
      sums[index]! +=
        a[index]! * weightA + b[index]! * weightB + c[index]! * weightC + d[index]! * weightD;
    }
  }
  return sums;
}

function rectifyInPlace(plane: Plane): Plane {
  for (let index = plane.length - 1; index >= 0; index--) {
    if (plane[index]! < 0) plane[index] = 0;
  }
  return plane;
}

export function computeActivations(layer: Neuron[], inputs: Plane[]): Plane[] {
  return layer.map((neuron) => rectifyInPlace(applyNeuron(neuron, inputs)));
}

/** `features` has one plane for each input. Returns one logit for each sample of those planes. */
export function evaluateNetwork({ hidden, output }: Network, features: Plane[]): Plane {
  return applyNeuron(output, computeActivations(hidden, features));
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function predictProbabilities(network: Network, features: Plane[]): Plane {
  return evaluateNetwork(network, features).map(computeSigmoid);
}

export function computeSoftmax(logits: Plane): Plane {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const sum = exponentials.reduce((total, value) => total + value);
  return exponentials.map((value) => value / sum);
}
