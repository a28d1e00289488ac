import fc from 'fast-check';

import {
  copyItemBuffer,
  decodePackedList,
  encodePackedList,
  encodePackedTexts,
  getItemText,
} from '@/core/places/packedList';

describe('packed lists', () => {
  it('round-trips any texts', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'grapheme' })), (texts) => {
        const list = decodePackedList(encodePackedTexts(texts));

        expect(Array.from({ length: list.itemCount }, (_, index) => getItemText(list, index))).toEqual(texts);
      }),
    );
  });

  it('reads a typed array from bytes at an unaligned offset', () => {
    const values = Int32Array.of(-1, 2 ** 30);
    const unalignedBytes = Uint8Array.of(0, ...encodePackedList([values])).subarray(1);

    expect(new Int32Array(copyItemBuffer(decodePackedList(unalignedBytes), 0))).toEqual(values);
  });

  it('throws for truncated bytes', () => {
    expect(() => decodePackedList(encodePackedTexts(['Moab']).slice(0, -1))).toThrow(
      'bytes.length must be 16, received 15',
    );
  });
});
