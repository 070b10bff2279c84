import { LibraryView } from '../../components/library/LibraryView';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/types';

export function LibraryScreen({ route }: ScreenProps<'Library'>) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <LibraryView
        accountId={route.params.accountId}
        onBack={navigation.goBack}
        onSwitchAccount={(accountId) => navigation.setParams({ accountId })}
      />
    </Screen>
  );
}
