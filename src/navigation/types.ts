import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PhotoSource } from '../services/photos/photoSource';

export type TabParams = {
  HomeTab: undefined;
  SearchTab: undefined;
  StackTab: undefined;
  SettingsTab: undefined;
};

/**
 * Every stack navigator shares these routes. `accountId` is null for a guest. `title` shows until
 * the screen's own details have loaded.
 */
export type ScreenParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Home: undefined;
  Search: undefined;
  Stack: undefined;
  Settings: undefined;

  Explore: undefined;
  GroupSearch: undefined;
  Library: { accountId: string };
  Album: { accountId: string | null; albumId: string; title?: string };
  Group: { accountId: string | null; groupId: string; title?: string };
  Person: { accountId: string | null; personId: string; title?: string };
  TagSearch: { accountId: string | null; tag: string };
  Accounts: undefined;
  AddAccount: undefined;
  Uploads: undefined;
  OfflineStorage: undefined;
  RecentlyViewed: undefined;
  About: undefined;

  Viewer: { source: PhotoSource; photoId: string };
  Slideshow: { source: PhotoSource; photoId?: string };
  EditPhoto: { accountId: string; photoId: string };
  Composer: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;
