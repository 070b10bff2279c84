import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeFileSystem } from '../../../dev/fake-device/fileSystem';
import { createExifJpeg } from '../../../dev/test-support/uploads/exifSegment';
import { inspectPhoto } from '../../../src/services/uploads/inspectPhoto';

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

async function inspectBytes(bytes: Uint8Array, name = 'IMG_1.jpg') {
  const fileSystem = createFakeFileSystem();
  const readBytes = jest.spyOn(fileSystem, 'readBytes');
  const uri = 'file:///card/photo';
  fileSystem.externalFiles.set(uri, new Uint8Array(bytes));
  const inspection = await inspectPhoto(fileSystem, {
    uri,
    name,
    byteCount: bytes.length,
    isTemporary: false,
  });
  const readByteCount = readBytes.mock.calls.reduce((total, [, , length]) => total + length, 0);
  return { ...inspection, readByteCount };
}

describe('inspectPhoto', () => {
  it('reads the date, the location and the size', async () => {
    const location = { lat: -33.8557, lon: 151.21 };
    const inspection = await inspectBytes(
      createExifJpeg({ dateTimeOriginal: '2023:11:30 16:09:00', location }),
    );

    expect(inspection).toMatchObject({
      takenAt: '2023-11-30T16:09:00',
      location,
      size: { width: 4000, height: 3000 },
    });
  });

  it('treats 0, 0 as no location', async () => {
    expect(
      (await inspectBytes(createExifJpeg({ location: { lat: 0, lon: 0 } }))).location,
    ).toBeNull();
  });

  it('keeps a location on the prime meridian', async () => {
    const location = { lat: 51.48, lon: 0 };

    expect((await inspectBytes(createExifJpeg({ location }))).location).toEqual(location);
  });

  it('treats a zero date as unknown', async () => {
    expect(
      (await inspectBytes(createExifJpeg({ dateTimeOriginal: '0000:00:00 00:00:00' }))).takenAt,
    ).toBeNull();
  });

  it('detects HEIC content under a JPEG name', async () => {
    expect((await inspectBytes(HEIC_HEADER, 'IMG_1.jpg')).mimeType).toBe('image/heic');
  });

  it.each([
    ['an empty file', ''],
    ['text', 'not an image'],
  ])('gives %s no type', async (_description, text) => {
    expect((await inspectBytes(Buffer.from(text))).mimeType).toBeNull();
  });

  it('reads less than 1 MB of a 50 MB JPEG', async () => {
    expect((await inspectBytes(createExifJpeg({}, 50_000_000))).readByteCount).toBeLessThan(
      1_000_000,
    );
  });

  it('gives files that differ only at the end different fingerprints', async () => {
    const original = createExifJpeg({}, 100_000);
    const changed = Buffer.from(original).fill(1, original.length - 1);

    expect((await inspectBytes(changed)).fingerprint).not.toBe(
      (await inspectBytes(original)).fingerprint,
    );
  });
});

type ExpectedMetadata = {
  mime_type: string;
  taken_at: string | null;
  lat: number | null;
  lon: number | null;
  width: number;
  height: number;
};

const fixturesDirectory = process.env.EXTERNAL_FIXTURES_DIRECTORY;

if (fixturesDirectory) {
  const readFixture = (name: string) =>
    readFileSync(join(fixturesDirectory, 'data/camera-files', name));
  const expectedByName: Record<string, ExpectedMetadata> = JSON.parse(
    readFixture('expected.json').toString(),
  );

  it.each(Object.entries(expectedByName))('reads the camera file %s', async (name, expected) => {
    const { lat, lon, width, height } = expected;
    const isRaw = expected.mime_type === 'image/x-adobe-dng';

    expect(await inspectBytes(readFixture(name), name)).toMatchObject({
      mimeType: expected.mime_type,
      takenAt: expected.taken_at,
      location:
        lat === null || lon === null
          ? null
          : { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) },
      size: isRaw ? null : { width, height },
    });
  });
}
