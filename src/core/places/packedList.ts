import { strFromU8, strToU8 } from 'fflate';

/**
 * Variable-length byte strings that are read in place, without parsing.
 * The layout is the item count and `itemCount + 1` byte offsets, all uint32, followed by the items.
 */
export interface PackedList {
  readonly itemCount: number;
  readonly offsets: Uint32Array;
  readonly bytes: Uint8Array;
}

const OFFSET_SIZE_BYTES = Uint32Array.BYTES_PER_ELEMENT;

export function encodePackedList(items: readonly ArrayBufferView[]): Uint8Array {
  const offsets = [(items.length + 2) * OFFSET_SIZE_BYTES];
  items.forEach((item, index) => offsets.push(offsets[index] + item.byteLength));

  const bytes = new Uint8Array(offsets[items.length]);
  new Uint32Array(bytes.buffer, 0, items.length + 2).set([items.length, ...offsets]);
  items.forEach((item, index) => {
    bytes.set(new Uint8Array(item.buffer, item.byteOffset, item.byteLength), offsets[index]);
  });
  return bytes;
}

export function encodePackedTexts(texts: readonly string[]): Uint8Array {
  return encodePackedList(texts.map((text) => strToU8(text)));
}

function copyRange(bytes: Uint8Array, startOffset: number, endOffset: number): ArrayBufferLike {
  return bytes.buffer.slice(bytes.byteOffset + startOffset, bytes.byteOffset + endOffset);
}

/** Throws a `RangeError` if the length of `bytes` differs from the length in its header. */
export function decodePackedList(bytes: Uint8Array): PackedList {
  const itemCount = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0, true);
  const offsets = new Uint32Array(copyRange(bytes, OFFSET_SIZE_BYTES, (itemCount + 2) * OFFSET_SIZE_BYTES));
  if (offsets[itemCount] !== bytes.length) {
    throw new RangeError(`bytes.length must be ${offsets[itemCount]}, received ${bytes.length}`);
  }
  return { itemCount, offsets, bytes };
}

export function getItemBytes({ offsets, bytes }: PackedList, index: number): Uint8Array {
  return bytes.subarray(offsets[index], offsets[index + 1]);
}

/** Returns a copy of an item, which is aligned for any typed array. */
export function copyItemBuffer({ offsets, bytes }: PackedList, index: number): ArrayBufferLike {
  return copyRange(bytes, offsets[index], offsets[index + 1]);
}

export function getItemText(list: PackedList, index: number): string {
  return strFromU8(getItemBytes(list, index));
}
