import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

interface DiscardGuard {
  /** Set while a navigation away from the screen waits for the user's answer. */
  readonly dialogProps: { readonly onDiscard: () => void; readonly onCancel: () => void } | null;
  /** Lets the next navigation through without asking, after a save or a delete. */
  readonly allowNavigation: () => void;
}

/** Intercepts Close and Android's back button while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    dialogProps: pendingAction && {
      onDiscard: () => navigation.dispatch(pendingAction),
      onCancel: () => setPendingAction(null),
    },
    allowNavigation() {
      isAllowedRef.current = true;
    },
  };
}
