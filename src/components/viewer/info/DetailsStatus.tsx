import { View } from 'react-native';

import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Notice } from '../../../hooks/viewer/useSignInPrompt';
import { getErrorMessage, isNotFoundError } from '../../../services/api/apiError';
import { Banner } from '../../ui/Banner';
import { Skeleton } from '../../ui/Skeleton';
import { PHOTO_NOT_FOUND_MESSAGE } from '../ViewerNotice';

type DetailsStatusProps = {
  /** True when earlier or saved details are on screen. */
  hasDetails: boolean;
  error: unknown;
  signInPrompt: Notice | null;
  onRetry: () => void;
};

/** A skeleton while a photo's details load, or the reason that they are missing or out of date. */
export function DetailsStatus({ hasDetails, error, signInPrompt, onRetry }: DetailsStatusProps) {
  const isOffline = useIsOffline();
  if (isOffline) {
    if (hasDetails) return null;
    const message = 'Camera data and more details load when you’re back online.';
    return <Banner tone="neutral" icon="cloud-offline-outline" message={message} />;
  }
  if (signInPrompt) return <Banner {...signInPrompt} />;
  if (isNotFoundError(error)) return <Banner message={PHOTO_NOT_FOUND_MESSAGE} />;
  if (error) {
    const action = { label: 'Try again', onPress: onRetry };
    return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
  }
  if (hasDetails) return null;
  return (
    <Skeleton label="Loading details">
      <View className="h-[100px] rounded-2xl bg-surface" />
    </Skeleton>
  );
}
