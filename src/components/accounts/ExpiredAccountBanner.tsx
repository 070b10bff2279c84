import { useAccount } from '../../hooks/accounts/useAccount';
import { useLinkAccount } from '../../hooks/accounts/useLinkAccount';
import { Banner } from '../ui/Banner';

type ExpiredAccountBannerProps = { accountId: string | null; message?: string; className?: string };

/** Offers to repair an expired or revoked account. Shows nothing for any other. */
export function ExpiredAccountBanner({ accountId, message, className }: ExpiredAccountBannerProps) {
  const account = useAccount(accountId);
  const { linkAccount, linkingService } = useLinkAccount();
  if (!account || account.status === 'active') return null;

  return (
    <Banner
      message={message ?? `The sign-in for ${account.displayName} has expired.`}
      action={{
        label: linkingService ? 'Signing in…' : 'Sign in again',
        onPress: () => linkAccount(account.service, account.id),
      }}
      className={className}
    />
  );
}
