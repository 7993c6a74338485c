import { useEffect, type ReactNode } from 'react';

import { cancelConfirmation, useConfirmationStore } from '@/lib/core/confirmation';

import { ConfirmationDialog } from './ConfirmationDialog';
import { PortalHost } from './Portal';
import { ToastHost } from './ToastHost';

/** Wraps the navigator, and shows sheets, the confirmation dialog and toasts above it. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const request = useConfirmationStore((state) => state.request);
  useEffect(() => cancelConfirmation, []);

  return (
    <>
      <PortalHost>{children}</PortalHost>
      {request && <ConfirmationDialog {...request} />}
      <ToastHost />
    </>
  );
}
