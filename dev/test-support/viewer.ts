import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { PhotoSource } from '../../src/services/photos/photoSource';
import { renderApp, type RenderedApp } from './renderApp';

type RenderViewerOptions = Omit<NonNullable<Parameters<typeof renderApp>[0]>, 'route'> & {
  source?: PhotoSource;
  photoId?: string;
};

/** Opens the viewer on Explore's first photo, as the first account in `data` or as a guest. */
export async function renderViewer(options: RenderViewerOptions = {}): Promise<RenderedApp> {
  const accountId = options.data?.accounts?.[0]?.id ?? null;
  const { source = { kind: 'explore', accountId }, photoId = 'flickr:photo-1' } = options;
  const app = await renderApp({
    ...options,
    route: { name: 'Viewer', params: { source, photoId } },
  });
  await screen.findByRole('slider');
  return app;
}

export function getPager() {
  return screen.getByRole('slider');
}

/** Does what a screen reader's swipe up or down does on the photo. */
export async function adjustPager(actionName: 'increment' | 'decrement'): Promise<void> {
  await fireEvent(getPager(), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Reports the outcome of loading the large image of the page at `index`. */
export async function finishImageLoad(index: number, outcome: 'load' | 'error'): Promise<void> {
  const nativeEvent =
    outcome === 'load' ? { source: { width: 2048, height: 1365 } } : { error: '404' };
  await fireEvent(await screen.findByTestId(`viewer-image-${index}`), outcome, { nativeEvent });
}

/** Drags the photo and releases it at rest. */
export async function dragPager(translationX: number, translationY: number): Promise<void> {
  const end = { translationX, translationY, velocityX: 0, velocityY: 0 };
  const start = { ...end, translationX: 0, translationY: 0 };
  await act(async () => fireGestureHandler(getByGestureTestId('viewer-pan'), [start, end, end]));
}
