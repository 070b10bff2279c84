import type { DiscardGuard } from '../../hooks/metadata/useDiscardGuard';
import { ConfirmSheet } from '../ui/ConfirmSheet';

type DiscardSheetProps = { guard: DiscardGuard; title: string; message: string };

export function DiscardSheet({ guard, title, message }: DiscardSheetProps) {
  return (
    <ConfirmSheet
      isOpen={guard.isAsking}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.leaveScreen}
      onClose={guard.keepEditing}
    />
  );
}
