import { useWindowDimensions, View } from 'react-native';

import { useMapAdapter } from '../../hooks/useMapAdapter';
import { useNearMe } from '../../hooks/useNearMe';
import type { Coordinates } from '../../types/coordinates';
import { formatCoordinates } from '../../utils/coordinates';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { CoordinateFields } from './CoordinateFields';

const MAP_WINDOW_FRACTION = 0.33;

type LocationPickerProps = {
  pin: Coordinates | null;
  /** Null only from the coordinate fields, while their text is not a position. */
  onPinChange: (pin: Coordinates | null) => void;
  radiusKm?: number;
};

/** A map with a movable pin and "Near me". In a `Sheet`, set `isContentDraggable` to false. */
export function LocationPicker({ pin, onPinChange, radiusKm }: LocationPickerProps) {
  const { MapView } = useMapAdapter();
  const nearMe = useNearMe(onPinChange);
  const mapHeight = useWindowDimensions().height * MAP_WINDOW_FRACTION;
  const instruction = MapView ? 'Tap the map to drop a pin' : 'Enter a position';

  return (
    <View className="gap-1">
      {MapView ? (
        <View className="overflow-hidden rounded-2xl" style={{ height: mapHeight }}>
          <MapView pin={pin} radiusKm={radiusKm} onPinChange={onPinChange} />
        </View>
      ) : (
        <CoordinateFields pin={pin} onPinChange={onPinChange} />
      )}
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="secondary" className="shrink">
          {pin ? formatCoordinates(pin) : instruction}
        </Text>
        <Chip
          icon="navigate"
          label={nearMe.status === 'locating' ? 'Locating…' : 'Near me'}
          isDisabled={nearMe.status === 'denied' || nearMe.status === 'locating'}
          onPress={nearMe.locate}
        />
      </View>
      {nearMe.status === 'denied' && (
        <Banner
          tone="neutral"
          icon="navigate-outline"
          message="“Near me” needs access to your location."
          action={{ label: 'Open settings', onPress: nearMe.openSettings }}
        />
      )}
      {nearMe.status === 'failed' && (
        <Banner message="Your position wasn’t found. Check that location services are on." />
      )}
    </View>
  );
}
