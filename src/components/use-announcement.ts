import { useEffect } from 'react';

import { announceMessage } from './announce-message';

/** Announces `message` to a screen reader on mounting and on each change. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    announceMessage(message);
  }, [message]);
}
