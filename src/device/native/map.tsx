import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';

import { LIGHT_COLORS } from '../../config/theme';
import { getRegion } from '../../utils/mapRegion';
import type { MapAdapter, MapViewProps } from '../map';

const CIRCLE_FILL_COLOR = `${LIGHT_COLORS.accent}22`;

function NativeMapView({ pin, radiusKm, onPinChange }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const droppedPin = useRef<LatLng | null>(null);
  const isInteractive = onPinChange !== undefined;
  const { latitude, longitude, latitudeDelta, longitudeDelta } = getRegion(pin, radiusKm);

  // A pin that the user dropped is already in view; moving the map would discard their zoom.
  useEffect(() => {
    const wasDroppedByUser = droppedPin.current !== null;
    droppedPin.current = null;
    if (wasDroppedByUser) return;
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  const dropPin = (coordinate: LatLng): void => {
    droppedPin.current = coordinate;
    onPinChange?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  };

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onPress={(event) => dropPin(event.nativeEvent.coordinate)}
    >
      {pin && (
        <Marker
          coordinate={{ latitude, longitude }}
          pinColor={LIGHT_COLORS.accent}
          draggable={isInteractive}
          onDragEnd={(event) => dropPin(event.nativeEvent.coordinate)}
        />
      )}
      {pin && radiusKm !== undefined && (
        <Circle
          center={{ latitude, longitude }}
          radius={radiusKm * 1000}
          strokeColor={LIGHT_COLORS.accent}
          fillColor={CIRCLE_FILL_COLOR}
        />
      )}
    </MapView>
  );
}

const canDrawMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

export const nativeMap: MapAdapter = { MapView: canDrawMap ? NativeMapView : null };
