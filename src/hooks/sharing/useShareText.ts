import { useDevice } from '../../context/ServicesContext';
import { useToast } from '../useToast';

/** Returns a function that opens the system share sheet, and shows a toast when that fails. */
export function useShareText(): (text: string, subject: string) => void {
  const { sharing } = useDevice();
  const showToast = useToast();
  return (text, subject) => {
    sharing.shareText(text, subject).catch(() => showToast('The share sheet didn’t open.'));
  };
}
