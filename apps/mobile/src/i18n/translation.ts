type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

/**
 * A Chinese catalogue, typed against the English one so that a missing string fails the type check.
 * Chinese has no plurals: `days_one` and `days_other` become the single key `days`.
 */
export type Translation<English> = {
  [Key in keyof English as WithoutPlural<Key>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
