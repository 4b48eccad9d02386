import { StackActions } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import type { ShareDestination } from '../core/sharing/createShareInbox';
import { useAppNavigation } from '../state/routes';
import { useServices } from '../state/services';
import { useShowFailure } from '../state/useAction';

/** Opens what another app shared. Render it once the navigator is ready. */
export function ShareRouter() {
  const navigation = useAppNavigation();
  const showFailure = useShowFailure();
  const [destination, setDestination] = useAtom(useServices().shareInbox.destinationAtom);

  const openDestination = useEffectEvent((target: ShareDestination) => {
    switch (target.kind) {
      case 'recording':
        // `navigate` would reuse an open workspace, which can hold unsaved edits.
        return navigation.dispatch(StackActions.push('Workspace', { recordingId: target.recordingId }));
      case 'source':
        return navigation.dispatch(StackActions.push('SourceDetail', { sourceId: target.sourceId }));
      case 'recordingList':
        return navigation.navigate('Tabs', { screen: 'Recordings' }, { pop: true });
      case 'sourceList':
        return navigation.navigate('Tabs', { screen: 'Knowledge' }, { pop: true });
      case 'failure':
        return showFailure(target.code);
    }
  });

  useEffect(() => {
    if (destination === null) return;
    setDestination(null);
    openDestination(destination);
  }, [destination, setDestination]);

  return null;
}
