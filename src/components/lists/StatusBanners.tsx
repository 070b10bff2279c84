import { View } from 'react-native';

/** The notices that belong under a browsing screen's header. */
export function StatusBanners({ accountId }: { accountId: string | null }) {
  return <View key={accountId} />;
}
