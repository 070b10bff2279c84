import { View } from 'react-native';

import type { Notice } from '../../../hooks/viewer/useSignInPrompt';
import { getErrorMessage, isNotFoundError } from '../../../services/api/apiError';
import { Banner } from '../../ui/Banner';
import { Skeleton } from '../../ui/Skeleton';
import { PHOTO_GONE_MESSAGE } from '../ViewerNotice';

type DetailsStatusProps = {
  error: unknown;
  signInPrompt: Notice | null;
  isOffline: boolean;
  onRetry: () => void;
};

/** Stands in for a photo's details: a skeleton while they load, or the reason they are missing. */
export function DetailsStatus({ error, signInPrompt, isOffline, onRetry }: DetailsStatusProps) {
  if (isOffline) {
    const message = 'Camera data and more details load when you’re back online.';
    return <Banner tone="neutral" icon="cloud-offline-outline" message={message} />;
  }
  if (signInPrompt) return <Banner {...signInPrompt} />;
  if (isNotFoundError(error)) return <Banner message={PHOTO_GONE_MESSAGE} />;
  if (error) {
    const action = { label: 'Try again', onPress: onRetry };
    return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
  }
  return (
    <Skeleton label="Loading details">
      <View className="h-[100px] rounded-2xl bg-surface" />
    </Skeleton>
  );
}
