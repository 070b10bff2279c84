import { Pressable, View } from 'react-native';

import type { Slideshow } from '../../hooks/slideshow/useSlideshow';
import { INTERVALS_SECONDS } from '../../services/slideshow/player';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

type PlaybackControlsProps = {
  slideshow: Slideshow;
  /** Puts the buttons and the options in one row. */
  isWide?: boolean;
  onInteraction?: () => void;
};

export function PlaybackControls({ slideshow, isWide, onInteraction }: PlaybackControlsProps) {
  const { player, sequence, isPaused, isShuffled, intervalSeconds } = slideshow;
  const createHandler = (action: () => void) => (): void => {
    onInteraction?.();
    action();
  };

  return (
    <View className={`items-center ${isWide ? 'flex-row gap-6' : 'gap-3'}`}>
      <View className="flex-row items-center gap-6">
        <IconButton
          icon="play-skip-back"
          label="Previous photo"
          variant="overlay"
          isDisabled={!sequence?.history.length}
          onPress={createHandler(player.showPrevious)}
        />
        <Pressable
          role="button"
          aria-label={isPaused ? 'Play' : 'Pause'}
          onPress={createHandler(() => player.setPaused(!isPaused))}
          className="h-16 w-16 items-center justify-center rounded-full bg-white active:opacity-70"
        >
          <Icon name={isPaused ? 'play' : 'pause'} size={28} color="black" />
        </Pressable>
        <IconButton
          icon="play-skip-forward"
          label="Next photo"
          variant="overlay"
          onPress={createHandler(player.showNext)}
        />
      </View>
      <View className="flex-row items-center gap-3">
        <View role="radiogroup" aria-label="Time per photo" className="flex-row gap-1.5">
          {INTERVALS_SECONDS.map((seconds) => (
            <Option
              key={seconds}
              role="radio"
              label={`${seconds} s`}
              accessibilityLabel={`${seconds} seconds`}
              isChecked={seconds === intervalSeconds}
              onPress={createHandler(() => player.setIntervalSeconds(seconds))}
            />
          ))}
        </View>
        <Option
          role="switch"
          label="Shuffle"
          icon="shuffle"
          isChecked={isShuffled}
          onPress={createHandler(() => player.setShuffled(!isShuffled))}
        />
      </View>
    </View>
  );
}

type OptionProps = {
  role: 'radio' | 'switch';
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isChecked: boolean;
  onPress: () => void;
};

/** A chip for a black background. */
function Option({ role, label, accessibilityLabel, icon, isChecked, onPress }: OptionProps) {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isChecked}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className={`min-h-[34px] min-w-12 flex-row items-center justify-center gap-1.5 rounded-full px-3 ${isChecked ? 'bg-button' : 'bg-toast/80'}`}
      >
        {icon && <Icon name={icon} size={18} color="white" />}
        <Text variant="label" color="white" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
