// react-native-fast-tflite. The input tensor is that of the shipped model file.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ModelName } from '@/analysis/modelNames';

import { phone } from './phone';

/** Field indices and a type code from TensorFlow Lite's schema.fbs. */
const MODEL_SUBGRAPHS = 2;
const SUBGRAPH_TENSORS = 0;
const SUBGRAPH_INPUTS = 1;
const TENSOR_SHAPE = 0;
const TENSOR_TYPE = 1;
const UINT8_TYPE = 3;

function readInputTensor(file: Buffer) {
  const dereference = (offset: number) => offset + file.readUInt32LE(offset);
  /** Returns null for a field that has its default value. */
  function findField(table: number, fieldIndex: number): number | null {
    const vtable = table - file.readInt32LE(table);
    const slot = 4 + 2 * fieldIndex;
    const fieldOffset = slot < file.readUInt16LE(vtable) ? file.readUInt16LE(vtable + slot) : 0;
    return fieldOffset === 0 ? null : table + fieldOffset;
  }
  function listElementOffsets(table: number, fieldIndex: number): number[] {
    const vector = dereference(findField(table, fieldIndex));
    return Array.from({ length: file.readUInt32LE(vector) }, (_, index) => vector + 4 + 4 * index);
  }

  const subgraph = dereference(listElementOffsets(dereference(0), MODEL_SUBGRAPHS)[0]);
  const inputIndex = file.readInt32LE(listElementOffsets(subgraph, SUBGRAPH_INPUTS)[0]);
  const tensor = dereference(listElementOffsets(subgraph, SUBGRAPH_TENSORS)[inputIndex]);
  const typeOffset = findField(tensor, TENSOR_TYPE);
  return {
    shape: listElementOffsets(tensor, TENSOR_SHAPE).map((offset) => file.readInt32LE(offset)),
    dataType: typeOffset !== null && file[typeOffset] === UINT8_TYPE ? 'uint8' : 'float32',
  };
}

export async function loadTensorflowModel({ url }: { url: string }) {
  if (!url.startsWith('file://')) throw new Error(`no protocol: ${url}`);
  const modelName = path.basename(url, '.tflite') as ModelName;
  const model = await phone.models.loadModel(modelName);
  return {
    inputs: [readInputTensor(readFileSync(`assets/models/${modelName}.tflite`))],
    run: async ([input]: ArrayBuffer[]) => [(await model.run(new Uint8Array(input))).buffer],
  };
}
