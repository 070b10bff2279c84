import { useState } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '../../types/coordinates';
import { MAX_DEGREES, parseDegrees, type Axis } from '../../utils/coordinates';
import { TextField } from '../ui/TextField';

const AXIS_LABELS: Record<Axis, string> = { lat: 'Latitude', lon: 'Longitude' };
const AXES: Axis[] = ['lat', 'lon'];

type CoordinateFieldsProps = {
  pin: Coordinates | null;
  /** Called with null while either field is empty or invalid. */
  onPinChange: (pin: Coordinates | null) => void;
};

export function CoordinateFields({ pin, onPinChange }: CoordinateFieldsProps) {
  const [typedTexts, setTypedTexts] = useState({ lat: '', lon: '' });
  const typedPin = parsePin(typedTexts);
  const isPinSetElsewhere = pin !== null && (pin.lat !== typedPin?.lat || pin.lon !== typedPin.lon);
  const texts = isPinSetElsewhere ? { lat: String(pin.lat), lon: String(pin.lon) } : typedTexts;

  const changeText = (axis: Axis, text: string): void => {
    const nextTexts = { ...texts, [axis]: text };
    setTypedTexts(nextTexts);
    onPinChange(parsePin(nextTexts));
  };

  return (
    <View className="flex-row gap-2">
      {AXES.map((axis) => (
        <View key={axis} className="flex-1">
          <TextField
            label={AXIS_LABELS[axis]}
            value={texts[axis]}
            error={getFieldError(texts[axis], axis)}
            onChangeText={(text) => changeText(axis, text)}
            keyboardType="numeric"
          />
        </View>
      ))}
    </View>
  );
}

function parsePin(texts: Record<Axis, string>): Coordinates | null {
  const lat = parseDegrees(texts.lat, 'lat');
  const lon = parseDegrees(texts.lon, 'lon');
  return lat === null || lon === null ? null : { lat, lon };
}

function getFieldError(text: string, axis: Axis): string | undefined {
  const isIncomplete = ['', '-'].includes(text.trim());
  if (isIncomplete || parseDegrees(text, axis) !== null) return undefined;
  return `Enter a number from −${MAX_DEGREES[axis]} to ${MAX_DEGREES[axis]}.`;
}
