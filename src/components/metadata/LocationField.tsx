import { useState } from 'react';
import { View } from 'react-native';

import type { LocationChoice } from '../../services/photos/metadataSchema';
import { getPin } from '../../services/photos/photoEdit';
import type { Coordinates } from '../../types/coordinates';
import { formatCoordinates } from '../../utils/coordinates';
import { LocationPicker } from '../map/LocationPicker';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { FieldError } from '../ui/FieldError';

type LocationFieldProps = {
  value: LocationChoice;
  onChange: (location: LocationChoice) => void;
  /** The position in the file to upload, or null if it has none. Edit omits it. */
  exifLocation?: Coordinates | null;
  error?: string;
};

export function LocationField({ value, onChange, exifLocation, error }: LocationFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [draftPin, setDraftPin] = useState<Coordinates | null>(null);
  const currentPin = value.mode === 'exif' ? (exifLocation ?? null) : getPin(value);

  function openSheet(): void {
    setDraftPin(currentPin);
    setIsOpen(true);
  }

  function chooseLocation(location: LocationChoice): void {
    onChange(location);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="location-outline"
        title="Location"
        value={describeLocation(value, exifLocation)}
        onPress={openSheet}
        hasDivider
      />
      <FieldError message={error} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Location"
        isContentDraggable={false}
      >
        <LocationPicker pin={draftPin} onPinChange={setDraftPin} />
        <View className="gap-2 pt-3">
          <Button
            label="Use this location"
            isDisabled={!draftPin}
            onPress={() =>
              draftPin &&
              chooseLocation(
                draftPin === exifLocation ? { mode: 'exif' } : { mode: 'manual', ...draftPin },
              )
            }
          />
          {exifLocation && value.mode !== 'exif' && (
            <Button
              label="Use the photo’s location"
              variant="secondary"
              onPress={() => chooseLocation({ mode: 'exif' })}
            />
          )}
          {currentPin && (
            <Button
              label="Remove location"
              variant="danger"
              onPress={() => chooseLocation({ mode: 'none' })}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}

function describeLocation(location: LocationChoice, exifLocation?: Coordinates | null): string {
  if (location.mode === 'manual') return formatCoordinates(location);
  return location.mode === 'exif' && exifLocation ? 'From photo' : 'None';
}
