import * as v from 'valibot';

import type { Guard } from './format';

// `v.is` copies every object that it checks, which was half the time of loading a journal. A stored value is used as
// it was parsed, so the common kinds of schema become plain checks here. Any other kind is left to valibot.

type Check = (value: unknown) => boolean;

/** The parts of valibot's schemas that are read here. Each kind has only its own. */
interface Schema extends v.GenericSchema {
  entries: Record<string, Schema>;
  item: Schema;
  wrapped: Schema;
  key: Schema;
  value: Schema;
  options: unknown[];
  literal: unknown;
  default?: unknown;
  fallback?: unknown;
  pipe?: [Schema, ...{ requirement?: unknown }[]];
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function objectCheck({ entries }: Schema): Check {
  const keys = Object.keys(entries);
  const textKeys = keys.filter((key) => entries[key]?.type === 'string' && !entries[key].pipe);
  const otherKeys = keys.filter((key) => !textKeys.includes(key));
  const checks = otherKeys.map((key) => checkOf(entries[key] as Schema));
  // Counted loops, because an iterator for each object is slow without a JIT.
  return (value) => {
    if (!isObject(value)) return false;
    for (let at = 0; at < textKeys.length; at++)
      if (typeof value[textKeys[at] as string] !== 'string') return false;
    for (let at = 0; at < checks.length; at++)
      if (!checks[at]?.(value[otherKeys[at] as string])) return false;
    return true;
  };
}

function anyOf({ options }: Schema): Check {
  const checks = (options as Schema[]).map(checkOf);
  return (value) => checks.some((check) => check(value));
}

const CHECKS: Record<string, (schema: Schema) => Check> = {
  string: () => (value) => typeof value === 'string',
  number: () => (value) => typeof value === 'number' && !Number.isNaN(value),
  boolean: () => (value) => typeof value === 'boolean',
  literal:
    ({ literal }) =>
    (value) =>
      value === literal,
  picklist:
    ({ options }) =>
    (value) =>
      options.includes(value),
  object: objectCheck,
  union: anyOf,
  variant: anyOf,
  nullable({ wrapped }) {
    const check = checkOf(wrapped);
    return (value) => value === null || check(value);
  },
  optional({ wrapped }) {
    const check = checkOf(wrapped);
    return (value) => value === undefined || check(value);
  },
  array({ item }) {
    const check = checkOf(item);
    return (value) => Array.isArray(value) && value.every(check);
  },
  record(schema) {
    const [key, item] = [checkOf(schema.key), checkOf(schema.value)];
    return (value) => isObject(value) && Object.keys(value).every((name) => key(name) && item(value[name]));
  },
};

function checkOf(schema: Schema): Check {
  const [first, pattern, ...more] = schema.pipe ?? [];
  const requirement = pattern?.requirement;
  if (first?.type === 'string' && !first.pipe && requirement instanceof RegExp && more.length === 0)
    return (value) => typeof value === 'string' && requirement.test(value);
  const isPlain = !schema.pipe && schema.default === undefined && schema.fallback === undefined;
  return (isPlain ? CHECKS[schema.type]?.(schema) : undefined) ?? ((value) => v.is(schema, value));
}

export function guardOf<T>(schema: v.GenericSchema<T>): Guard<T> {
  return checkOf(schema as Schema) as Guard<T>;
}
