import type { Photo } from '../../types/api';
import { useAccount } from '../accounts/useAccount';
import { useLinkAccount } from '../accounts/useLinkAccount';
import { useServiceInfo } from '../accounts/useServiceInfo';

export type Notice = { message: string; action?: { label: string; onPress: () => void } };

/** Returns a prompt when the account of `photo` has expired or was removed, otherwise null. */
export function useSignInPrompt({ accountId, service }: Photo): Notice | null {
  const account = useAccount(accountId);
  const serviceName = useServiceInfo(service)?.name ?? 'its service';
  const { linkAccount } = useLinkAccount();
  if (accountId === null || account?.status === 'active') return null;

  const onPress = (): void => void linkAccount(service, account?.id);
  if (account) {
    const message = `Your sign-in to ${account.displayName} has expired.`;
    return { message, action: { label: 'Sign in again', onPress } };
  }
  const message = `Sign in to ${serviceName} to open this photo.`;
  return { message, action: { label: 'Sign in', onPress } };
}
