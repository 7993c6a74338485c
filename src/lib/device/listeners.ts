export type Unsubscribe = () => void;

/** Adds `listener` to `listeners` until the returned function is called. */
export function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
