import { View } from 'react-native';

import { useMapAdapter } from '../../hooks/useMapAdapter';
import type { Coordinates } from '../../types/coordinates';
import { formatCoordinates } from '../../utils/coordinates';
import { ListRow } from '../ui/ListRow';

/** Shows a position on a static map, or as text on a device without one. */
export function LocationMap({ pin }: { pin: Coordinates }) {
  const { MapView } = useMapAdapter();
  if (!MapView) return <ListRow icon="location-outline" title={formatCoordinates(pin)} />;

  return (
    <View
      accessible
      role="img"
      aria-label={`Map with a pin at ${formatCoordinates(pin)}`}
      className="h-36 overflow-hidden rounded-2xl"
    >
      <MapView pin={pin} />
    </View>
  );
}
