import { View } from 'react-native';

import { formatBytes } from '../../utils/formatNumber';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const LIMITS_BYTES = [100e6, 250e6, 500e6, 1e9, 2e9, 5e9];

type SizeLimitSheetProps = {
  limitBytes: number;
  isOpen: boolean;
  onSelect: (limitBytes: number) => void;
  onClose: () => void;
};

export function SizeLimitSheet({ limitBytes, isOpen, onSelect, onClose }: SizeLimitSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Size limit">
      <Text color="secondary" className="pb-2">
        Past the limit, the photos that you viewed longest ago are removed. Saved albums always
        stay.
      </Text>
      <View role="radiogroup" aria-label="Size limit">
        {LIMITS_BYTES.map((bytes) => (
          <ListRow
            key={bytes}
            role="radio"
            title={formatBytes(bytes)}
            isChecked={bytes === limitBytes}
            onPress={() => {
              onClose();
              onSelect(bytes);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
