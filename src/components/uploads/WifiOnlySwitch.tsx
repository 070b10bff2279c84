import { Switch } from 'react-native';

import { useQueueActions } from '../../hooks/uploads/useQueueActions';
import { useQueueState } from '../../hooks/uploads/useQueueState';
import { useThemeColors } from '../../hooks/useThemeColors';
import { ListRow } from '../ui/ListRow';

const LABEL = 'Upload on Wi-Fi only';

export function WifiOnlySwitch() {
  const colors = useThemeColors();
  const isWifiOnly = useQueueState((state) => state.isWifiOnly);
  const { updateSettings } = useQueueActions();
  return (
    <ListRow
      icon="wifi-outline"
      title={LABEL}
      hasDivider
      trailing={
        <Switch
          accessible
          accessibilityLabel={LABEL}
          value={isWifiOnly}
          onValueChange={(value) => updateSettings({ isWifiOnly: value })}
          trackColor={{ true: colors.button, false: colors.secondary }}
          thumbColor={colors.white}
        />
      }
    />
  );
}
