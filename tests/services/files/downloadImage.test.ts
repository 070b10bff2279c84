import { createFakeFileSystem } from '../../../dev/fake-device/fileSystem';
import { createFakeFileTransfer } from '../../../dev/fake-device/fileTransfer';
import { downloadImage } from '../../../src/services/files/downloadImage';

const REQUEST = { url: 'https://photos.example/1.jpg', path: 'cache/1' };

function createDevice() {
  const fileSystem = createFakeFileSystem();
  return { fileSystem, fileTransfer: createFakeFileTransfer(fileSystem) };
}

describe('downloadImage', () => {
  it('stores the image and reports its size and type', async () => {
    const device = createDevice();

    expect(await downloadImage(device, REQUEST)).toEqual({
      byteCount: 1000,
      mimeType: 'image/jpeg',
    });
    expect([...device.fileSystem.files.keys()]).toEqual(['cache/1']);
  });

  it('rejects a page that arrives with status 200 and stores nothing', async () => {
    const device = createDevice();
    device.fileTransfer.handleDownload = async () =>
      new TextEncoder().encode('<html>Sign in</html>');

    await expect(downloadImage(device, REQUEST)).rejects.toThrow('is not an image');
    expect(device.fileSystem.files.size).toBe(0);
  });

  it('keeps the existing file when the download fails', async () => {
    const device = createDevice();
    await device.fileSystem.writeText(REQUEST.path, 'earlier');
    device.fileTransfer.handleDownload = () => Promise.reject(new Error('Network error.'));

    await expect(downloadImage(device, REQUEST)).rejects.toThrow('Network error.');
    expect(await device.fileSystem.readText(REQUEST.path)).toBe('earlier');
  });
});
