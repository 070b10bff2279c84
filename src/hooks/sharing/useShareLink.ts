import { useDevice } from '../../context/ServicesContext';
import {
  buildFacebookShareUrl,
  buildMailtoUrl,
  buildXShareUrl,
  formatLinkList,
} from '../../services/sharing/shareUrls';
import { useOpenUrl } from '../useOpenUrl';
import { useToast } from '../useToast';
import { useShareText } from './useShareText';

export type ShareTarget = 'email' | 'facebook' | 'x' | 'system';

/** Returns a function that hands one titled link to `target`. */
export function useShareLink(): (target: ShareTarget, title: string, link: string) => void {
  const { links } = useDevice();
  const openUrl = useOpenUrl();
  const shareText = useShareText();
  const showToast = useToast();

  return (target, title, link) => {
    const text = formatLinkList([{ title, link }]);
    const openShareSheet = (): void => shareText(text, title);
    const offerShareSheet = (): void =>
      showToast('No mail app is set up.', { label: 'Share instead', onPress: openShareSheet });

    switch (target) {
      case 'email':
        return void links.openUrl(buildMailtoUrl(title, text)).catch(offerShareSheet);
      case 'facebook':
        return openUrl(buildFacebookShareUrl(link));
      case 'x':
        return openUrl(buildXShareUrl(title, link));
      case 'system':
        return openShareSheet();
    }
  };
}
