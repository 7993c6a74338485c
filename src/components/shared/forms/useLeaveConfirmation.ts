import { useEffect, useRef } from 'react';

import { cancelConfirmation, requestConfirmation } from '@/lib/core/confirmation';

const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const STILL_SAVING_CONFIRMATION = {
  title: 'Still saving',
  message: 'If you leave now and the save fails, what you entered will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Wait',
  isDestructive: true,
};

/** Returns a function that asks whether to leave a form that has unsaved changes. */
export function useLeaveConfirmation(isSaving: boolean): () => Promise<boolean> {
  const isAskingRef = useRef(false);

  // "Still saving" stops being true when the save succeeds or fails.
  useEffect(() => {
    if (!isSaving) return;
    return () => {
      if (isAskingRef.current) cancelConfirmation();
    };
  }, [isSaving]);

  return async () => {
    isAskingRef.current = true;
    const isConfirmed = await requestConfirmation(
      isSaving ? STILL_SAVING_CONFIRMATION : DISCARD_CONFIRMATION,
    );
    isAskingRef.current = false;
    return isConfirmed;
  };
}
