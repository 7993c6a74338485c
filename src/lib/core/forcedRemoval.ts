import type { NavigationAction } from '@react-navigation/native';

/** Marks an action that closes a form without asking, because it can no longer be saved. */
export function markAsForcedRemoval(action: NavigationAction): NavigationAction {
  return Object.assign(action, { isForcedRemoval: true });
}

export function isForcedRemoval(action: NavigationAction): boolean {
  return 'isForcedRemoval' in action;
}
