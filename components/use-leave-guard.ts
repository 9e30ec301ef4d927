import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { undoBrowserBack, useCloseWarning } from '@/lib/device/page';

import { confirmDiscard } from './confirm';

/** Asks before a screen with unsaved typing is left. After a save, navigate inside the returned `leave`. */
export function useLeaveGuard(unsaved: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  useCloseWarning(unsaved);

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave =
      saved.current || (await confirmDiscard('Leave without saving?', 'What you typed here will be lost.'));
    if (mayLeave) navigation.dispatch(data.action);
    else if (data.action.type === 'RESET') undoBrowserBack();
  });

  return (navigate) => {
    saved.current = true;
    navigate();
  };
}
