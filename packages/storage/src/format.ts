export type Guard<T> = (value: unknown) => value is T;

/** Takes a value of one version to the next. It depends on that value alone, and may throw on a wrong shape. */
export type Upgrade = (value: never) => unknown;

/** How one kind of value is kept. Storage, spare copies, cloud files and backups all read through it. */
export interface Format<T> {
  isValid: Guard<T>;
  /** The first takes version 1 to 2, and so on. A released one never changes. */
  upgrades?: readonly Upgrade[];
  /** For a value that is kept in another shape than it has in memory. */
  toStored?(value: T): unknown;
  fromStored?(stored: never): unknown;
}

export type Opened<T> = { state: 'ok'; value: T } | { state: 'damaged' | 'newer' };

export function versionOf(format: Format<unknown>): number {
  return (format.upgrades?.length ?? 0) + 1;
}

export function storedForm<T>(format: Format<T>, value: T): unknown {
  return format.toStored ? format.toStored(value) : value;
}

/** Upgrades and validates parsed JSON that was written at `version`. */
export function openValue<T>(format: Format<T>, version: unknown, stored: unknown): Opened<T> {
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) return { state: 'damaged' };
  if (version > versionOf(format)) return { state: 'newer' };
  try {
    let value = stored;
    for (const upgrade of format.upgrades?.slice(version - 1) ?? []) value = upgrade(value as never);
    if (format.fromStored) value = format.fromStored(value as never);
    return format.isValid(value) ? { state: 'ok', value } : { state: 'damaged' };
  } catch {
    return { state: 'damaged' };
  }
}

/** Values of one format in an array, under one version number. */
export function listOf<T>(format: Format<T>): Format<T[]> {
  return {
    isValid: (value): value is T[] => Array.isArray(value) && value.every((item) => format.isValid(item)),
    upgrades: format.upgrades?.map((upgrade) => (items: never[]) => items.map((item) => upgrade(item))),
    toStored: (items) => items.map((item) => storedForm(format, item)),
    fromStored: (items: never[]) => items.map((item) => format.fromStored?.(item) ?? item),
  };
}
