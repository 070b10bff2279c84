import type { Slideshow } from '../../hooks/slideshow/useSlideshow';
import { Banner } from '../ui/Banner';

export function FailureNotice({ slideshow }: { slideshow: Slideshow }) {
  if (slideshow.status !== 'failed') return null;
  return (
    <Banner
      message="The photos aren’t loading. Check your connection."
      action={{ label: 'Try again', onPress: slideshow.player.retry }}
    />
  );
}
