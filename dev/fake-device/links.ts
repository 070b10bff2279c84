import type { LinksAdapter } from '../../src/device/links';

export function createFakeLinks() {
  return {
    openUrl: jest.fn<Promise<void>, [url: string]>(async () => undefined),
    openSettings: jest.fn(async () => undefined),
  } satisfies LinksAdapter;
}
