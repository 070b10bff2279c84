export const IMAGE_SIGNATURE_BYTE_COUNT = 64;

const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];

const SIGNATURES: [mimeType: string, pattern: RegExp][] = [
  ['image/jpeg', /^ffd8ff/],
  ['image/png', /^89504e470d0a1a0a/],
  ['image/gif', /^474946383[79]61/],
  ['image/webp', /^52494646.{8}57454250/],
  ['image/bmp', /^424d.{8}00000000/],
  ['image/x-dcraw', /^49492a00100000004352/],
  ['image/tiff', /^(49492a00|4d4d002a)/],
];

/** Lists the major and compatible brands of an ISO base media file; other files have none. */
function listBrands(header: Uint8Array): string[] {
  const text = String.fromCharCode(...header);
  if (text.slice(4, 8) !== 'ftyp') return [];
  const boxByteCount = new DataView(header.buffer, header.byteOffset).getUint32(0);
  return text.slice(8, boxByteCount).match(/[^]{4}/g) ?? [];
}

/** Returns the MIME type that a file's first bytes declare, or null if they are not a known image. */
export function detectImageType(bytes: Uint8Array): string | null {
  const header = bytes.subarray(0, IMAGE_SIGNATURE_BYTE_COUNT);
  const hex = Array.from(header, (byte) => byte.toString(16).padStart(2, '0')).join('');
  const signature = SIGNATURES.find(([, pattern]) => pattern.test(hex));
  if (signature) return signature[0];

  // AVIF files also list the generic `mif1` brand, so they are identified first.
  const brands = listBrands(header);
  if (brands.includes('avif') || brands.includes('avis')) return 'image/avif';
  return brands.some((brand) => HEIC_BRANDS.includes(brand)) ? 'image/heic' : null;
}
