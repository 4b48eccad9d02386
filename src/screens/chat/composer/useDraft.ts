import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../../state/services';

/** Holds the composer's text. It follows the user into a new thread, and is kept when they leave the screen. */
export function useDraft(draftKey: string) {
  const { chat } = useServices();
  const [text, setText] = useState(() => chat.getDraft(draftKey));
  const [loadedKey, setLoadedKey] = useState(draftKey);
  if (draftKey !== loadedKey) {
    setLoadedKey(draftKey);
    if (text === '') setText(chat.getDraft(draftKey));
  }
  const storeDraft = useEffectEvent(() => chat.setDraft(draftKey, text));

  // While the composer holds the text, a stored copy would come back after it is sent.
  useEffect(() => chat.setDraft(draftKey, ''), [chat, draftKey]);
  useEffect(() => () => storeDraft(), []);

  return [text, setText] as const;
}
