import { View } from 'react-native';

import type { PhotoDetails } from '../../../types/api';
import { joinSummary } from '../../../utils/summaries';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

export function CameraCard({ details }: { details: PhotoDetails }) {
  const { model, lens, aperture, shutter, iso, focalLength } = details.camera;
  const equipment = joinSummary([model, lens]);
  const settings = [
    { label: 'Aperture', value: aperture?.replace(/^f\//, 'ƒ/') },
    { label: 'Shutter', value: shutter },
    { label: 'ISO', value: iso },
    { label: 'Focal length', value: focalLength },
  ].filter(({ value }) => value);
  const fallback = settings.length > 0 ? 'Unknown camera' : 'No camera data';

  return (
    <View className="gap-3 rounded-2xl bg-surface p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon name="camera-outline" size={20} color={equipment ? 'primary' : 'secondary'} />
        <Text variant="strong" color={equipment ? 'primary' : 'secondary'} className="flex-1">
          {equipment || fallback}
        </Text>
      </View>
      {settings.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          {settings.map(({ label, value }) => (
            <View key={label} accessible className="grow">
              <Text variant="strong">{value}</Text>
              <Text variant="caption">{label}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
