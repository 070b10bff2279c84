import { View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Must also set `isOpen` to false. */
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Text color="secondary">{message}</Text>
      <View className="gap-2 pt-5">
        <Button label={confirmLabel} onPress={onConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
