import { readFile } from 'node:fs/promises';

import { type InferenceSession, Tensor } from 'onnxruntime-common';
import { workerData } from 'piscina';

import type { Grey } from './grey';
import { alphabetOf, type Step, stepOf } from './letterChances';
import type { WorkerOrders } from './networks';
import { chooseRuntime } from './runtime';

type Channels = readonly (readonly [mean: number, deviation: number])[];

const DETECTION_CHANNELS: Channels = [
  [0.485, 0.229],
  [0.456, 0.224],
  [0.406, 0.225],
];
const RECOGNITION_CHANNELS: Channels = [
  [0.5, 0.5],
  [0.5, 0.5],
  [0.5, 0.5],
];

const files: WorkerOrders = workerData;
const load = await chooseRuntime(files.mayRunNatively);
// The larger first, so that the smaller fits in the memory that parsing it frees.
const recogniser = await load(files.recognition);
const detector = await load(files.detection);
const alphabet = alphabetOf(await readFile(files.dictionary, 'utf8'));

/** The network's output, cut along its last dimension. */
async function run(network: InferenceSession, grey: Grey, channels: Channels): Promise<Float32Array[]> {
  const area = grey.data.length;
  const planes = new Float32Array(channels.length * area);
  channels.forEach(([mean, deviation], plane) => {
    for (let i = 0; i < area; i++) planes[plane * area + i] = ((grey.data[i] ?? 0) / 255 - mean) / deviation;
  });
  const input = new Tensor(planes, [1, channels.length, grey.height, grey.width]);
  const [output] = Object.values(await network.run({ [network.inputNames[0] ?? 'x']: input }));
  const [data, length] = [output?.data, output?.dims.at(-1)];
  if (!(data instanceof Float32Array) || !length) throw new Error('The OCR model is not a PaddleOCR model.');
  return Array.from({ length: data.length / length }, (_, i) => data.subarray(i * length, (i + 1) * length));
}

export async function detect(tile: Grey): Promise<Grey> {
  const rows = await run(detector, tile, DETECTION_CHANNELS);
  const data = new Uint8Array(tile.data.length);
  for (const [y, row] of rows.entries()) {
    const levels = row.map((chance) => chance * 255);
    data.set(levels, y * tile.width);
  }
  return { data, width: tile.width, height: tile.height };
}

export async function recognise(strip: Grey): Promise<Step[]> {
  const steps = await run(recogniser, strip, RECOGNITION_CHANNELS);
  if (steps[0]?.length !== alphabet.length) throw new Error('The OCR dictionary belongs to another model.');
  return steps.map((chances) => stepOf(chances, alphabet));
}
