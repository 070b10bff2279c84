import type { Coordinates } from '../../../src/types/coordinates';

export type ExifValues = {
  /** In EXIF's format: "2023:11:30 16:09:00". */
  dateTimeOriginal?: string;
  location?: Coordinates;
};

type Entry = { tag: number; type: number; count: number; data: Buffer };

const TIFF_HEADER = Buffer.from('4d4d002a00000008', 'hex');
const ENTRY_BYTE_COUNT = 12;
const DEGREES_DENOMINATOR = 1_000_000;
const TYPES = { ascii: 2, long: 4, rational: 5 };

function encodeIntegers(byteCount: 2 | 4, ...values: number[]): Buffer {
  const buffer = Buffer.alloc(byteCount * values.length);
  values.forEach((value, index) => buffer.writeUIntBE(value, index * byteCount, byteCount));
  return buffer;
}

function createTextEntry(tag: number, text: string): Entry {
  return { tag, type: TYPES.ascii, count: text.length + 1, data: Buffer.from(`${text}\0`) };
}

function createDegreesEntry(tag: number, degrees: number): Entry {
  const numerator = Math.round(Math.abs(degrees) * DEGREES_DENOMINATOR);
  return {
    tag,
    type: TYPES.rational,
    count: 3,
    data: encodeIntegers(4, numerator, DEGREES_DENOMINATOR, 0, 1, 0, 1),
  };
}

function createPointerEntry(tag: number, offset: number): Entry {
  return { tag, type: TYPES.long, count: 1, data: encodeIntegers(4, offset) };
}

const getTableByteCount = (entryCount: number) => 2 + entryCount * ENTRY_BYTE_COUNT + 4;

/** Encodes an image file directory at `offset`; values longer than 4 bytes follow its table. */
function encodeDirectory(entries: Entry[], offset: number): Buffer {
  const table = [encodeIntegers(2, entries.length)];
  let values = Buffer.alloc(0);
  for (const { tag, type, count, data } of entries) {
    const valueOffset = offset + getTableByteCount(entries.length) + values.length;
    const isInline = data.length <= 4;
    table.push(encodeIntegers(2, tag, type), encodeIntegers(4, count));
    table.push(isInline ? Buffer.concat([data], 4) : encodeIntegers(4, valueOffset));
    if (!isInline) values = Buffer.concat([values, data]);
  }
  return Buffer.concat([...table, encodeIntegers(4, 0), values]);
}

function createGpsEntries({ lat, lon }: Coordinates): Entry[] {
  return [
    createTextEntry(1, lat < 0 ? 'S' : 'N'),
    createDegreesEntry(2, lat),
    createTextEntry(3, lon < 0 ? 'W' : 'E'),
    createDegreesEntry(4, lon),
  ];
}

/** Returns `jpeg` with an EXIF segment inserted after its start-of-image marker. */
export function insertExifSegment(
  jpeg: Uint8Array,
  { dateTimeOriginal, location }: ExifValues,
): Buffer {
  const exifOffset = TIFF_HEADER.length + getTableByteCount(2);
  const exifEntries = dateTimeOriginal ? [createTextEntry(0x9003, dateTimeOriginal)] : [];
  const exifDirectory = encodeDirectory(exifEntries, exifOffset);
  const gpsOffset = exifOffset + exifDirectory.length;
  const pointers = [createPointerEntry(0x8769, exifOffset), createPointerEntry(0x8825, gpsOffset)];
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    TIFF_HEADER,
    encodeDirectory(pointers, TIFF_HEADER.length),
    exifDirectory,
    encodeDirectory(location ? createGpsEntries(location) : [], gpsOffset),
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    encodeIntegers(2, 0xffe1, payload.length + 2),
    payload,
    jpeg.subarray(2),
  ]);
}

/** Returns a JPEG of `byteCount` bytes plus its EXIF, with valid headers but no decodable image. */
export function createExifJpeg(values: ExifValues, byteCount = 1000): Buffer {
  const startAndFrameAndScan = 'ffd8' + 'ffc0000b080bb80fa001011100' + 'ffda0008010100003f00';
  return insertExifSegment(
    Buffer.concat([Buffer.from(startAndFrameAndScan, 'hex')], byteCount),
    values,
  );
}
