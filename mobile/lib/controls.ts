import type { IconName } from '@/constants/icons';

export interface Action {
  label: string;
  /** A returned promise shows the spinner, and its failure becomes a toast. */
  onPress: () => unknown;
  icon?: IconName;
  loading?: boolean;
  'aria-label'?: string;
}

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  /** Another name that a search of the options accepts. */
  alsoFoundBy?: string;
  count?: number;
}
