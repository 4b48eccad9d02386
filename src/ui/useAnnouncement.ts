import { useEffect } from 'react';
import { announce } from './announce';

/** Has a screen reader speak `message` when it first appears and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
