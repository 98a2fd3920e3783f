import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard, useFeedback } from '@/stores/feedback';

/** Asks before the user leaves a screen with unsaved input. Call the returned function once it is saved. */
export function useDiscardGuard(hasInput: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  const asking = useRef(false);
  usePreventRemove(hasInput, async ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    asking.current = true;
    const discard = await confirmDiscard();
    asking.current = false;
    if (discard) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
    // Back was pressed during the save, and there is no longer anything to discard.
    if (asking.current) useFeedback.getState().dialog?.answer(false);
  };
}
