import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { isSignInError } from '../../services/api/apiError';
import { Banner } from '../ui/Banner';
import { Skeleton } from '../ui/Skeleton';

type CollectionHeaderProps<Details> = {
  query: UseQueryResult<Details>;
  /** True when the list below shows its own error, which this one would repeat. */
  hasListFailed: boolean;
  errorMessage: string;
  children: (details: Details) => ReactElement;
};

/** The details above a person's, group's or album's photos. They have their own request. */
export function CollectionHeader<Details>({
  query,
  hasListFailed,
  errorMessage,
  children,
}: CollectionHeaderProps<Details>) {
  const isOffline = useIsOffline();
  if (query.data !== undefined) return children(query.data);
  if (isOffline || hasListFailed || isSignInError(query.error)) return null;
  if (query.isPending) return <HeaderSkeleton />;
  return (
    <Banner
      tone="neutral"
      message={errorMessage}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
      className="mx-4 mb-3"
    />
  );
}

export function HeaderSkeleton() {
  return (
    <View className="h-[76px]">
      <Skeleton label="Loading details">
        <View className="gap-3 px-4 pt-2">
          <View className="h-4 w-40 rounded-full bg-surface" />
          <View className="h-7 w-64 rounded-full bg-surface" />
        </View>
      </Skeleton>
    </View>
  );
}
