import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { Icon } from '../../../src/components/ui/Icon';
import type { MapAdapter, MapViewProps } from '../../../src/device/map';
import type { Coordinates } from '../../../src/types/coordinates';
import { getRegion, KM_PER_DEGREE_LATITUDE } from '../../../src/utils/mapRegion';

/** Cincinnati, where the Flickr simulator has many geotagged photos. */
const DEFAULT_CENTER = { lat: 39.093, lon: -84.51 };
const PIN_SIZE = 34;
const STREET_OFFSETS = Array.from({ length: 24 }, (_, index) => index * 46);

/** A schematic street plan with a movable pin: the browser has no map component. */
function SchematicMapView({ pin, radiusKm, onPinChange }: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [dropped, setDropped] = useState<{ pin: Coordinates; center: Coordinates } | null>(null);
  const isDroppedPin = dropped !== null && dropped.pin.lat === pin?.lat;
  const center = isDroppedPin ? dropped.center : (pin ?? DEFAULT_CENTER);
  const pixelsPerDegree = size.height / getRegion(center, radiusKm).latitudeDelta;

  const dropPin = ({ nativeEvent }: GestureResponderEvent): void => {
    const droppedPin = {
      lat: center.lat - (nativeEvent.locationY - size.height / 2) / pixelsPerDegree,
      lon: center.lon + (nativeEvent.locationX - size.width / 2) / pixelsPerDegree,
    };
    setDropped({ pin: droppedPin, center });
    onPinChange?.(droppedPin);
  };

  return (
    <View
      testID="map"
      className="flex-1 overflow-hidden bg-border"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => onPinChange !== undefined}
      onResponderGrant={dropPin}
      onResponderMove={dropPin}
    >
      <StreetPlan />
      <View
        pointerEvents="none"
        className="absolute -inset-x-4 top-[55%] h-7 -rotate-6 bg-[#7DBBDD] opacity-60"
      />
      {pin && (
        <Pin
          x={size.width / 2 + (pin.lon - center.lon) * pixelsPerDegree}
          y={size.height / 2 - (pin.lat - center.lat) * pixelsPerDegree}
          radius={((radiusKm ?? 0) / KM_PER_DEGREE_LATITUDE) * pixelsPerDegree}
        />
      )}
    </View>
  );
}

function StreetPlan() {
  return (
    <View pointerEvents="none" className="absolute -inset-24 -rotate-12">
      {STREET_OFFSETS.map((offset) => (
        <View key={offset} className="absolute inset-0">
          <View className="absolute inset-y-0 w-[3px] bg-background" style={{ left: offset }} />
          <View className="absolute inset-x-0 h-[3px] bg-background" style={{ top: offset }} />
        </View>
      ))}
    </View>
  );
}

function Pin({ x, y, radius }: { x: number; y: number; radius: number }) {
  return (
    <View pointerEvents="none" className="absolute" style={{ left: x, top: y }}>
      {radius > 0 && (
        <View
          className="absolute rounded-full border border-accent bg-accent/10"
          style={{ left: -radius, top: -radius, width: radius * 2, height: radius * 2 }}
        />
      )}
      <View className="absolute" style={{ left: -PIN_SIZE / 2, top: -PIN_SIZE }}>
        <Icon name="location" size={PIN_SIZE} color="accent" />
      </View>
    </View>
  );
}

export const previewMap: MapAdapter = { MapView: SchematicMapView };
