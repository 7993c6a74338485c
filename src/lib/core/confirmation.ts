import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null for a notice that has only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface ConfirmationRequest extends ConfirmationOptions {
  respond: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

/** Shows the confirmation dialog. Resolves to false if it is cancelled, dismissed or replaced. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => {
    function respond(isConfirmed: boolean): void {
      useConfirmationStore.setState({ request: null });
      resolve(isConfirmed);
    }
    useConfirmationStore.setState({ request: { ...options, respond } });
  });
}

export function cancelConfirmation(): void {
  useConfirmationStore.getState().request?.respond(false);
}
