import { ServiceList } from '../../components/accounts/ServiceList';
import { QueryErrorState } from '../../components/lists/QueryErrorState';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { useLinkAccount } from '../../hooks/accounts/useLinkAccount';
import { useOfferedServices } from '../../hooks/accounts/useOfferedServices';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ServiceId } from '../../types/api';

export function AddAccountScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen isNarrow>
      <ScreenHeader title="Add account" onBack={navigation.goBack} />
      <OfferedServices />
    </Screen>
  );
}

function OfferedServices() {
  const navigation = useAppNavigation();
  const { data: services, error, refetch } = useOfferedServices();
  const { linkAccount, linkingService } = useLinkAccount();

  async function addAccount(service: ServiceId): Promise<void> {
    const account = await linkAccount(service);
    if (account && navigation.isFocused()) navigation.goBack();
  }

  if (!services) {
    return error ? (
      <QueryErrorState error={error} accountId={null} onRetry={refetch} />
    ) : (
      <ListSkeleton />
    );
  }
  if (services.length === 0) {
    return (
      <EmptyState
        icon="cloud-outline"
        title="No services available"
        message="This Lightstack server isn’t set up for any photo service yet."
        action={{ label: 'Check again', onPress: refetch }}
      />
    );
  }
  return <ServiceList services={services} linkingService={linkingService} onSelect={addAccount} />;
}
