import { View } from 'react-native';

import type { MapAdapter, MapViewProps } from '../../src/device/map';

/** Tests read its props, and move the pin with `fireEvent(map, 'pinChange', coordinates)`. */
function FakeMapView(props: MapViewProps) {
  return <View testID="map" {...props} />;
}

export function createFakeMap(): MapAdapter {
  return { MapView: FakeMapView };
}
