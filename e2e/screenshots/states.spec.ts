import type { Page, Route } from '@playwright/test';

import { FIRST_PAGE_TOKEN } from '../../src/services/api/paging';
import type { PhotoPage } from '../../src/types/api';
import { getPhotoTiles, openExplore, openTab, searchPhotos } from '../support/browsing';
import { expect, test } from '../support/fixtures';
import { getButton, openLibrary } from '../support/library';
import { linkAccount, openAddAccount } from '../support/linkAccount';
import type { NetworkControls } from '../support/network';
import { openAlbum } from '../support/offline';
import { API_URL } from '../support/settings';
import { captureScreen } from './captureScreen';

type State = 'loading' | 'empty' | 'error' | 'offline' | 'expired';

type DataScreen = {
  /** Matches the path and query of the requests that load the screen. */
  requestPattern: RegExp;
  /** Starts on Home, with Field Notes linked. */
  open: (page: Page) => Promise<unknown>;
  /** States that the screen cannot have, or that another spec captures. */
  skippedStates?: State[];
};

const EMPTY_PAGE = { items: [], nextPageToken: null, totalCount: 0, isSyncing: false };
const UNAVAILABLE_ERROR = {
  code: 'service_unavailable',
  message: 'The service isn’t responding. Try again in a moment.',
};
const EXPIRED_ERROR = { code: 'account_expired', message: 'Sign in again.' };

const RESPONDERS: Record<State, (route: Route, network: NetworkControls) => Promise<void>> = {
  loading: async () => {},
  async empty(route) {
    const response = await route.fetch();
    const body: object = await response.json();
    await route.fulfill({ response, json: 'items' in body ? EMPTY_PAGE : body });
  },
  error: (route) => route.fulfill({ status: 503, json: UNAVAILABLE_ERROR }),
  async offline(route, network) {
    await network.disconnect();
    await route.abort();
  },
  expired: (route) =>
    route.request().headers().authorization
      ? route.fulfill({ status: 401, json: EXPIRED_ERROR })
      : route.fallback(),
};

async function openLibraryTab(page: Page, name: string): Promise<void> {
  await openLibrary(page, 'Field Notes');
  await openTab(page, name);
}

const SCREENS: Record<string, DataScreen> = {
  home: {
    requestPattern: /^\/photos\?/,
    open: async () => {},
    skippedStates: ['offline'],
  },
  explore: {
    requestPattern: /tab=explore/,
    open: (page) => getButton(page, /^Explore, /).tap(),
    skippedStates: ['offline'],
  },
  'library-photos': {
    requestPattern: /tab=photos/,
    open: (page) => openLibrary(page, 'Field Notes'),
    skippedStates: ['empty', 'offline', 'expired'],
  },
  'library-favourites': {
    requestPattern: /tab=favourites/,
    open: (page) => openLibraryTab(page, 'Favourites'),
  },
  'library-groups': {
    requestPattern: /^\/groups\?/,
    open: (page) => openLibraryTab(page, 'Groups'),
    skippedStates: ['expired'],
  },
  'library-albums': {
    requestPattern: /^\/albums\?/,
    open: (page) => openLibraryTab(page, 'Albums'),
  },
  'library-contacts': {
    requestPattern: /^\/contacts|tab=contacts/,
    open: (page) => openLibraryTab(page, 'Contacts'),
  },
  album: { requestPattern: /^\/albums\//, open: (page) => openAlbum(page, 'Weekend Walk') },
  group: {
    requestPattern: /^\/groups\//,
    async open(page) {
      await openLibraryTab(page, 'Groups');
      await getButton(page, /^Landscape Photography/).tap();
    },
  },
  'group-search': {
    requestPattern: /^\/groups\?/,
    async open(page) {
      await getButton(page, /^Groups/).tap();
      await getButton(page, 'Landscape').tap();
    },
  },
  person: {
    requestPattern: /^\/people\/|owner=/,
    async open(page) {
      await openLibraryTab(page, 'Contacts');
      await getButton(page, 'Night Walks').tap();
    },
  },
  search: {
    requestPattern: /^\/search/,
    async open(page) {
      await openTab(page, 'Search');
      await searchPhotos(page, 'bridge');
    },
    skippedStates: ['empty'],
  },
  'tag-search': {
    requestPattern: /^\/search/,
    async open(page) {
      await openLibrary(page, 'Field Notes');
      await getPhotoTiles(page).first().tap();
      await getButton(page, 'Info').tap();
      await page.getByRole('link', { name: 'bridge', exact: true }).tap();
    },
  },
  'contact-picker': {
    requestPattern: /^\/contacts/,
    async open(page) {
      await openTab(page, 'Search');
      await page.getByRole('radio', { name: 'One contact' }).tap();
    },
    skippedStates: ['expired'],
  },
  edit: {
    requestPattern: /^\/photos\/[^/]+\?/,
    async open(page) {
      await openLibrary(page, 'Field Notes');
      await getPhotoTiles(page).first().tap();
      await getButton(page, 'Edit').tap();
    },
    skippedStates: ['empty'],
  },
};

async function interceptRequests(page: Page, pattern: RegExp, respond: (route: Route) => unknown) {
  await page.route(
    ({ origin, pathname, search }) => origin === API_URL && pattern.test(pathname + search),
    respond,
  );
}

for (const [state, respond] of Object.entries(RESPONDERS)) {
  for (const [screenName, { requestPattern, open, skippedStates }] of Object.entries(SCREENS)) {
    if (skippedStates?.includes(state as State)) continue;

    test(`${screenName}, ${state}`, async ({ page, network }) => {
      await interceptRequests(page, requestPattern, (route) => respond(route, network));
      await page.goto('/');
      await linkAccount(page, 'Flickr', 'Field Notes');
      await expect(page.getByTestId('toast')).toBeHidden();
      await open(page);
      await captureScreen(page, `${screenName}-${state}`);
    });
  }

  if (state === 'expired') continue;
  test(`add-account, ${state}`, async ({ page, network }) => {
    await page.goto('/', { waitUntil: 'networkidle' });
    await interceptRequests(page, /^\/services/, (route) => respond(route, network));
    await openAddAccount(page);
    await captureScreen(page, `add-account-${state}`);
  });
}

test('a later page that fails', async ({ page }) => {
  await interceptRequests(page, /tab=explore/, async (route) => {
    const pageToken = new URL(route.request().url()).searchParams.get('page');
    if (pageToken !== FIRST_PAGE_TOKEN)
      return route.fulfill({ status: 503, json: UNAVAILABLE_ERROR });
    const response = await route.fetch();
    const body: PhotoPage = await response.json();
    await route.fulfill({ response, json: { ...body, items: body.items.slice(0, 2) } });
  });
  await openExplore(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'explore-next-page-error');
});
