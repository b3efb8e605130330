import { sumPlane, type Plane } from '../../src/scan/crop/grid';
import {
  applyNeuron,
  computeActivations,
  type Network,
  type Neuron,
} from '../../src/scan/crop/network';
import type { Random } from '../../bench/support/random';

/** The samples of one scene. */
export interface Example {
  features: Plane[];
  /** The derivative of the loss by each sample's logit. */
  computeLossGradient(logits: Plane): Plane;
}

interface TrainingOptions {
  hiddenCount: number;
  stepCount: number;
}

const BATCH_SIZE = 16;
const LEARNING_RATE = 0.01;
const WEIGHT_DECAY = 0.03;
const MOMENTUM_DECAY = 0.9;
const VARIANCE_DECAY = 0.99;

function computeDotProduct(first: Plane, second: Plane): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index]! * second[index]!;
  return sum;
}

/** AdamW for one neuron. The last entry of each array belongs to the bias. */
function createOptimizer(neuron: Neuron) {
  const biasIndex = neuron.weights.length;
  const gradients = new Float64Array(biasIndex + 1);
  const momenta = new Float64Array(biasIndex + 1);
  const variances = new Float64Array(biasIndex + 1);
  return {
    addGradient(inputs: Plane[], outputGradient: Plane) {
      inputs.forEach(
        (input, index) => (gradients[index]! += computeDotProduct(input, outputGradient)),
      );
      gradients[biasIndex]! += sumPlane(outputGradient);
    },
    applyStep(learningRate: number) {
      gradients.forEach((gradient, index) => {
        momenta[index] = MOMENTUM_DECAY * momenta[index]! + (1 - MOMENTUM_DECAY) * gradient;
        variances[index] =
          VARIANCE_DECAY * variances[index]! + (1 - VARIANCE_DECAY) * gradient ** 2;
        const step = momenta[index] / (Math.sqrt(variances[index]) + 1e-8);
        if (index === biasIndex) neuron.bias -= learningRate * step;
        else
          neuron.weights[index]! -= learningRate * (step + WEIGHT_DECAY * neuron.weights[index]!);
      });
      gradients.fill(0);
    },
  };
}

/** Scales each feature in place to mean 0 and deviation 1, and returns the scaling. */
function standardizeFeatures(examples: Example[]) {
  return examples[0]!.features.map((_, featureIndex) => {
    const planes = examples.map(({ features }) => features[featureIndex]!);
    const sumOver = (measure: (plane: Plane) => number) =>
      planes.reduce((sum, plane) => sum + measure(plane), 0);
    const count = sumOver((plane) => plane.length);
    const mean = sumOver(sumPlane) / count;
    const deviation =
      Math.sqrt(sumOver((plane) => computeDotProduct(plane, plane)) / count - mean ** 2) || 1;
    for (const plane of planes) plane.set(plane.map((value) => (value - mean) / deviation));
    return { mean, deviation };
  });
}

/** Overwrites the features of `examples`. The returned network takes unscaled features. */
export function trainNetwork(
  random: Random,
  examples: Example[],
  { hiddenCount, stepCount }: TrainingOptions,
): Network {
  const scalings = standardizeFeatures(examples);
  const createNeuron = (inputCount: number): Neuron => ({
    bias: 0,
    weights: Array.from(
      { length: inputCount },
      () => random.nextFloat(-1, 1) / Math.sqrt(inputCount),
    ),
  });
  const hidden = Array.from({ length: hiddenCount }, () => createNeuron(scalings.length));
  const output = createNeuron(hiddenCount);
  const hiddenOptimizers = hidden.map(createOptimizer);
  const outputOptimizer = createOptimizer(output);

  const backpropagate = ({ features, computeLossGradient }: Example) => {
    const activations = computeActivations(hidden, features);
    const logitGradient = computeLossGradient(applyNeuron(output, activations));
    outputOptimizer.addGradient(activations, logitGradient);
    activations.forEach((activation, neuronIndex) => {
      const weight = output.weights[neuronIndex]!;
      for (let index = 0; index < activation.length; index++) {
        if (activation[index]! > 0) activation[index] = weight * logitGradient[index]!;
      }
      hiddenOptimizers[neuronIndex]!.addGradient(features, activation);
    });
  };
  for (let step = 0; step < stepCount; step++) {
    for (let count = 0; count < BATCH_SIZE; count++) backpropagate(random.pickItem(examples));
    const learningRate = LEARNING_RATE * (1 - step / stepCount);
    for (const optimizer of [...hiddenOptimizers, outputOptimizer])
      optimizer.applyStep(learningRate);
  }

  const absorbScaling = (neuron: Neuron): Neuron => {
    const weights = neuron.weights.map((weight, index) => weight / scalings[index]!.deviation);
    return {
      bias: weights.reduce(
        (bias, weight, index) => bias - weight * scalings[index]!.mean,
        neuron.bias,
      ),
      weights,
    };
  };
  return { hidden: hidden.map(absorbScaling), output };
}
