import type { IconName } from '@presentation/components/art/icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName | undefined;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
