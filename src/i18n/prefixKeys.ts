import type {Messages} from './messageTypes';

type Prefixed<Prefix extends string, Group> = {
  [Key in keyof Group & string as `${Prefix}.${Key}`]: Group[Key];
};

/** Turns labels from the domain into messages named `<prefix>.<key>`. */
export function prefixKeys<Prefix extends string, Group extends Messages>(
  prefix: Prefix,
  labels: Group,
): Prefixed<Prefix, Group> {
  const entries = Object.entries(labels).map(([key, label]) => [
    `${prefix}.${key}`,
    label,
  ]);
  return Object.fromEntries(entries);
}
