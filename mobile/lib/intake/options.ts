import type { Option } from '@/components/common';

export function optionsOf(table: Record<string, string | { label: string; hint: string }>): Option<string>[] {
  return Object.entries(table).map(([value, words]) =>
    typeof words === 'string' ? { value, label: words } : { value, ...words },
  );
}

export const YES_OR_NO: Option<boolean>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];
