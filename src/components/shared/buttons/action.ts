import type { IconName } from '../display/Icon';

/** A labelled command that a shared component renders as a button or a menu row. */
export interface Action {
  label: string;
  /** Replaces `label` for screen readers, where `label` needs its surroundings to make sense. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}
