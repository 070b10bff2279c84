import { useAccount } from '../../hooks/accounts/useAccount';
import { useLinkAccount } from '../../hooks/accounts/useLinkAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage, isNotFoundError, isSignInError } from '../../services/api/apiError';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';

type QueryErrorStateProps = { error: unknown; accountId: string | null; onRetry: () => void };

/** Explains why a screen has no data: sign-in needed, item gone, offline, or another failure. */
export function QueryErrorState({ error, accountId, onRetry }: QueryErrorStateProps) {
  const account = useAccount(accountId);
  const { linkAccount } = useLinkAccount();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();

  if (account && isSignInError(error)) {
    return (
      <EmptyState
        icon="key-outline"
        title="Your sign-in has expired"
        message={`Sign in to ${account.displayName} again to see this.`}
        action={{ label: 'Sign in again', onPress: () => linkAccount(account.service, account.id) }}
      />
    );
  }
  if (isSignInError(error)) {
    return (
      <EmptyState
        icon="key-outline"
        title="Sign in to open this"
        message="The account that can open it is no longer on this device."
        action={{ label: 'Add account', onPress: () => navigation.push('AddAccount') }}
      />
    );
  }
  if (isNotFoundError(error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="No longer available"
        message="Its owner has deleted it or made it private."
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not available offline"
        message="Lightstack can’t reach its server. This loads as soon as you’re back online."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}
