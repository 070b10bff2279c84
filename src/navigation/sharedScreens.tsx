import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { AddAccountScreen } from '../screens/accounts/AddAccountScreen';
import { AlbumScreen } from '../screens/browse/AlbumScreen';
import { ExploreScreen } from '../screens/browse/ExploreScreen';
import { GroupScreen } from '../screens/browse/GroupScreen';
import { GroupSearchScreen } from '../screens/browse/GroupSearchScreen';
import { PersonScreen } from '../screens/browse/PersonScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { OfflineStorageScreen } from '../screens/offline/OfflineStorageScreen';
import { RecentlyViewedScreen } from '../screens/offline/RecentlyViewedScreen';
import { TagSearchScreen } from '../screens/search/TagSearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { UploadsScreen } from '../screens/uploads/UploadsScreen';
import { NativeStack } from './NativeStack';

/** Screens that open inside whichever tab is current, or above the viewer. */
export const sharedScreens = (
  <>
    <NativeStack.Screen name="Explore" component={ExploreScreen} />
    <NativeStack.Screen name="GroupSearch" component={GroupSearchScreen} />
    <NativeStack.Screen name="Album" component={AlbumScreen} />
    <NativeStack.Screen name="Group" component={GroupScreen} />
    <NativeStack.Screen name="Person" component={PersonScreen} />
    <NativeStack.Screen name="TagSearch" component={TagSearchScreen} />
    <NativeStack.Screen name="Library" component={LibraryScreen} />
    <NativeStack.Screen name="Accounts" component={AccountsScreen} />
    <NativeStack.Screen name="AddAccount" component={AddAccountScreen} />
    <NativeStack.Screen name="Uploads" component={UploadsScreen} />
    <NativeStack.Screen name="OfflineStorage" component={OfflineStorageScreen} />
    <NativeStack.Screen name="RecentlyViewed" component={RecentlyViewedScreen} />
    <NativeStack.Screen name="About" component={AboutScreen} />
  </>
);
