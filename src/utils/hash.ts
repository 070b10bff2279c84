const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the unsigned 32-bit FNV-1a hash. Shard keys and upload fingerprints store it. */
export function hashValues(values: Iterable<number>): number {
  let hash = FNV_OFFSET_BASIS;
  for (const value of values) hash = Math.imul(hash ^ value, FNV_PRIME);
  return hash >>> 0;
}

/** Hashes the UTF-16 code units of `text`. */
export function hashText(text: string): number {
  return hashValues(text.split('').map((codeUnit) => codeUnit.charCodeAt(0)));
}
