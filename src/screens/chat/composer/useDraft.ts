import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../../state/services';

/** Holds the composer's text. It follows the user into a new thread, and is kept when they leave the screen. */
export function useDraft(threadId: string | undefined) {
  const { chat } = useServices();
  const [text, setText] = useState(() => chat.getDraft(threadId));
  const storeDraft = useEffectEvent((draft: string = text) => chat.setDraft(threadId, draft));

  useEffect(() => {
    storeDraft('');
    return () => storeDraft();
  }, []);

  return [text, setText] as const;
}
