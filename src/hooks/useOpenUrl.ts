import { useDevice } from '../context/ServicesContext';
import { useToast } from './useToast';

/** Returns a function that opens a web page, and shows a toast when no app can. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useDevice();
  const showToast = useToast();
  return (url) => {
    links.openUrl(url).catch(() => showToast('No app on this device can open that link.'));
  };
}
