import { useIsOffline } from '../../hooks/useIsOffline';
import { ExpiredAccountBanner } from '../accounts/ExpiredAccountBanner';
import { Banner } from '../ui/Banner';

const BANNER_MARGINS = 'mx-4 mb-2.5';

/** The notice under a screen's header. Signing in needs a connection, so offline comes first. */
export function StatusBanners({ accountId }: { accountId: string | null }) {
  return useIsOffline() ? (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      message="You’re offline. Showing saved photos."
      className={BANNER_MARGINS}
    />
  ) : (
    <ExpiredAccountBanner accountId={accountId} className={BANNER_MARGINS} />
  );
}
