import type * as messages from './messages';

type Groups = typeof messages;
type Singular<Key> = Key extends `${infer Base}_${'one' | 'other'}`
  ? Base
  : Key;

export type TextKey = {
  [Group in keyof Groups]: `${Group}.${Singular<keyof Groups[Group] & string>}`;
}[keyof Groups];

type Message<Key> =
  Key extends `${infer Group extends keyof Groups}.${infer Name}`
    ? Groups[Group][(Name | `${Name}_other`) & keyof Groups[Group]]
    : never;

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** A plural key needs `count` to select its form, even if its text shows a formatted number instead. */
type CountOf<Key> =
  Key extends `${infer Group extends keyof Groups}.${infer Name}`
    ? `${Name}_other` extends keyof Groups[Group]
      ? 'count'
      : never
    : never;

type PlaceholdersOf<Key> =
  Message<Key> extends {en: infer Text}
    ? Placeholders<Text> | CountOf<Key>
    : never;

/** An unknown key, or a placeholder without its value, fails the type check. */
export type Translate = <Key extends TextKey>(
  key: Key,
  ...values: [PlaceholdersOf<Key>] extends [never]
    ? []
    : [
        {
          [Name in PlaceholdersOf<Key>]: Name extends 'count'
            ? number
            : string | number;
        },
      ]
) => string;
