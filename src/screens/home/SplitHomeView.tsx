import { useState } from 'react';
import { View } from 'react-native';

import { SourcesSidebar, type SourcePane } from '../../components/home/SourcesSidebar';
import { LibraryView } from '../../components/library/LibraryView';
import { Screen } from '../../components/ui/Screen';
import { useActiveAccount, useSetActiveAccount } from '../../hooks/accounts/useActiveAccount';
import { ExploreView } from '../browse/ExploreScreen';
import { GroupSearchView } from '../browse/GroupSearchScreen';
import { StackScreen } from '../stack/StackScreen';

/** Home on a wide window: the sources sidebar beside the selected source. */
export function SplitHomeView() {
  const accountId = useActiveAccount()?.id ?? null;
  const setActiveAccount = useSetActiveAccount();
  const [selectedPane, setSelectedPane] = useState<SourcePane>('library');
  const pane = selectedPane === 'library' && accountId === null ? 'explore' : selectedPane;

  const selectAccount = (id: string): void => {
    setActiveAccount(id);
    setSelectedPane('library');
  };

  return (
    <View className="flex-1 flex-row">
      <SourcesSidebar
        pane={pane}
        activeAccountId={accountId}
        onSelectPane={setSelectedPane}
        onSelectAccount={selectAccount}
      />
      {pane === 'explore' && <ExploreView />}
      {pane === 'groups' && <GroupSearchView />}
      {pane === 'library' && accountId && (
        <Screen>
          <LibraryView accountId={accountId} />
        </Screen>
      )}
      {pane === 'stack' && <StackScreen />}
    </View>
  );
}
