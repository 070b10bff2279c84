import { useIsOffline } from '../../hooks/useIsOffline';
import { isSignInError } from '../../services/api/apiError';
import { Banner } from '../ui/Banner';

type RefreshErrorBannerProps = { error: unknown; onRetry: () => void };

/** Says that a stored list may be out of date. `StatusBanners` covers offline and sign-in errors. */
export function RefreshErrorBanner({ error, onRetry }: RefreshErrorBannerProps) {
  const isOffline = useIsOffline();
  if (!error || isOffline || isSignInError(error)) return null;
  return (
    <Banner
      tone="neutral"
      message="This list couldn’t be refreshed."
      action={{ label: 'Try again', onPress: onRetry }}
      className="mx-4 my-2.5"
    />
  );
}
