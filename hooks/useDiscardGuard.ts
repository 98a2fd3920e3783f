import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '@/stores/feedback';

/** Asks before the user leaves a screen with unsaved input. Call the returned function once it is saved. */
export function useDiscardGuard(hasInput: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(hasInput, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
