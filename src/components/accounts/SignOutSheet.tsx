import { useRemoveAccount } from '../../hooks/accounts/useRemoveAccount';
import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import { usePendingUploadCount } from '../../hooks/uploads/usePendingUploadCount';
import type { Account } from '../../types/api';
import { formatCount } from '../../utils/formatNumber';
import { ConfirmSheet } from '../ui/ConfirmSheet';

type SignOutSheetProps = { account: Account; isOpen: boolean; onClose: () => void };

export function SignOutSheet({ account, isOpen, onClose }: SignOutSheetProps) {
  const removeAccount = useRemoveAccount();
  const serviceName = useServiceInfo(account.service)?.name ?? 'the service';
  const pendingCount = usePendingUploadCount(account.id);
  const paragraphs = [
    pendingCount > 0 &&
      `${formatCount(pendingCount, 'photo is', 'photos are')} not uploaded yet. Signing out cancels the upload.`,
    `This removes the account and its offline photos from this device. Your stack is kept, and nothing is deleted on ${serviceName}.`,
  ];

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={`Sign out of ${account.displayName}?`}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel="Sign out"
      onConfirm={() => {
        onClose();
        void removeAccount(account);
      }}
      onClose={onClose}
    />
  );
}
