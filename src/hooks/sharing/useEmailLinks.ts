import { useState } from 'react';

import { useDevice } from '../../context/ServicesContext';
import { describeRestrictedLinks, type SharedLink } from '../../services/sharing/audience';
import {
  buildMailtoUrl,
  formatLinkList,
  MAX_MAILTO_URL_LENGTH,
} from '../../services/sharing/shareUrls';
import { useShareText } from './useShareText';

const SUBJECT = 'Photos from my stack';

const FALLBACK_TEXTS = {
  tooLong: {
    title: 'Too many links for one email',
    message: 'A mail app might cut this list short. You can share the whole list instead.',
  },
  noMailApp: {
    title: 'No mail app',
    message: 'This device has no app set up for email. You can share the list instead.',
  },
};

type Prompt = { title: string; message: string; confirmLabel: string; onConfirm: () => void };

export type EmailLinks = {
  emailLinks: (items: SharedLink[]) => void;
  /** For a `ConfirmSheet`, which the caller renders. */
  sheetProps: Prompt & { isOpen: boolean; onClose: () => void };
};

const EMPTY_PROMPT: Prompt = { title: '', message: '', confirmLabel: '', onConfirm: () => {} };

/** Emails a list of links in full, asking first when some are restricted or email is impossible. */
export function useEmailLinks(): EmailLinks {
  const { links } = useDevice();
  const shareText = useShareText();
  // The prompt outlives `isOpen`, so the sheet keeps its text while it closes.
  const [prompt, setPrompt] = useState(EMPTY_PROMPT);
  const [isOpen, setIsOpen] = useState(false);
  const closePrompt = (): void => setIsOpen(false);

  function showPrompt(nextPrompt: Prompt): void {
    setPrompt(nextPrompt);
    setIsOpen(true);
  }

  function offerShareSheet(reason: keyof typeof FALLBACK_TEXTS, body: string): void {
    const onConfirm = (): void => {
      closePrompt();
      shareText(body, SUBJECT);
    };
    showPrompt({ ...FALLBACK_TEXTS[reason], confirmLabel: 'Share the list', onConfirm });
  }

  function openComposer(body: string): void {
    const url = buildMailtoUrl(SUBJECT, body);
    if (url.length > MAX_MAILTO_URL_LENGTH) offerShareSheet('tooLong', body);
    else links.openUrl(url).then(closePrompt, () => offerShareSheet('noMailApp', body));
  }

  function emailLinks(items: SharedLink[]): void {
    const onConfirm = (): void => openComposer(formatLinkList(items));
    const message = describeRestrictedLinks(items);
    if (!message) onConfirm();
    else showPrompt({ title: 'Before you send', message, confirmLabel: 'Write email', onConfirm });
  }

  return { emailLinks, sheetProps: { ...prompt, isOpen, onClose: closePrompt } };
}
