import type { PhotoSize } from '@/core/photos/photoSize';

const TILE_ITEM_ID = 1;
const GRID_ITEM_ID = 2;
const EXIF_ITEM_ID = 3;
const TILE_SIZE = { widthPx: 512, heightPx: 512 };
const EXIF_PREFIX = 'Exif\0\0';

function encodeIntegers(byteCount: number, ...values: number[]): Buffer {
  const bytes = Buffer.alloc(byteCount * values.length);
  values.forEach((value, index) => bytes.writeUIntBE(value, byteCount * index, byteCount));
  return bytes;
}

function createBox(type: string, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([encodeIntegers(4, 4 + content.length), content]);
}

function createFullBox(type: string, version: number, ...parts: Buffer[]): Buffer {
  return createBox(type, encodeIntegers(1, version, 0, 0, 0), ...parts);
}

function createItemList(): Buffer {
  const itemTypes = { [TILE_ITEM_ID]: 'hvc1', [GRID_ITEM_ID]: 'grid', [EXIF_ITEM_ID]: 'Exif' };
  const entries = Object.entries(itemTypes).map(([itemId, type]) =>
    createFullBox('infe', 2, encodeIntegers(2, Number(itemId), 0), Buffer.from(`${type}\0`)),
  );
  return createFullBox('iinf', 0, encodeIntegers(2, entries.length), ...entries);
}

/** Each image item has one property, its size, whose index is the item's ID. */
function createItemProperties(gridSize: PhotoSize): Buffer {
  const sizes = [TILE_SIZE, gridSize].map(({ widthPx, heightPx }) =>
    createFullBox('ispe', 0, encodeIntegers(4, widthPx, heightPx)),
  );
  const associations = [TILE_ITEM_ID, GRID_ITEM_ID].map((itemId) =>
    Buffer.concat([encodeIntegers(2, itemId), encodeIntegers(1, 1, itemId)]),
  );
  return createBox(
    'iprp',
    createBox('ipco', ...sizes),
    createFullBox('ipma', 0, encodeIntegers(4, associations.length), ...associations),
  );
}

/** Returns a HEIC container without pixels. As on a phone, its primary image is a grid whose tiles are listed first. */
export function createHeicFile(size: PhotoSize, exifSegment: Buffer): Buffer {
  const fileType = createBox('ftyp', Buffer.from('heic\0\0\0\0mif1heic'));
  const exifItem = Buffer.concat([encodeIntegers(4, EXIF_PREFIX.length), exifSegment]);
  const createMetadata = (exifOffset: number) =>
    createFullBox(
      'meta',
      0,
      createFullBox('pitm', 0, encodeIntegers(2, GRID_ITEM_ID)),
      createItemList(),
      createItemProperties(size),
      // Offsets and lengths have 4 bytes, and the one located item has one extent.
      createFullBox(
        'iloc',
        0,
        encodeIntegers(2, 0x4400, 1, EXIF_ITEM_ID, 0, 1),
        encodeIntegers(4, exifOffset, exifItem.length),
      ),
    );
  const headerLength = fileType.length + createMetadata(0).length + createBox('mdat').length;
  return Buffer.concat([fileType, createMetadata(headerLength), createBox('mdat', exifItem)]);
}
