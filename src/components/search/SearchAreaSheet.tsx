import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { MAX_RADIUS_KM, MIN_RADIUS_KM, type SearchArea } from '../../services/photos/photoSource';
import type { Coordinates } from '../../types/coordinates';
import { LocationPicker } from '../map/LocationPicker';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const DEFAULT_RADIUS_KM = 5;

type SearchAreaFormProps = { area: SearchArea | null; onSubmit: (area: SearchArea | null) => void };
type SearchAreaSheetProps = SearchAreaFormProps & { isOpen: boolean; onClose: () => void };

export function SearchAreaSheet({ isOpen, onClose, ...formProps }: SearchAreaSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Location" isContentDraggable={false}>
      <SearchAreaForm {...formProps} />
    </Sheet>
  );
}

function SearchAreaForm({ area, onSubmit }: SearchAreaFormProps) {
  const colors = useThemeColors();
  const [pin, setPin] = useState<Coordinates | null>(area);
  const [radiusKm, setRadiusKm] = useState(area?.radiusKm ?? DEFAULT_RADIUS_KM);

  return (
    <>
      <LocationPicker pin={pin} onPinChange={setPin} radiusKm={radiusKm} />
      <View className="flex-row justify-between pt-2">
        <Text>Radius</Text>
        <Text variant="strong">{radiusKm} km</Text>
      </View>
      <Slider
        accessibilityLabel="Radius in kilometres"
        aria-valuenow={radiusKm}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        step={1}
        value={radiusKm}
        onValueChange={setRadiusKm}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={{ height: 44 }}
      />
      <View className="gap-1 pt-2">
        <Button
          label="Search here"
          isDisabled={pin === null}
          onPress={() => pin && onSubmit({ lat: pin.lat, lon: pin.lon, radiusKm })}
        />
        {area && (
          <Button label="Search everywhere" variant="plain" onPress={() => onSubmit(null)} />
        )}
      </View>
    </>
  );
}
