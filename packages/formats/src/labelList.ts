// How a list of tags or emotions is written and read back. Each function undoes the other.

const NEEDS_QUOTES = /[,，、;；|\n"]|^[#['*-]/;
const NAME = /\s*"((?:[^"]|"")*)"|[^,，、;；|\n]+/g;
const HASHTAGS = /^(?:#[^\s#,]+\s+)+#[^\s#,]+$/;

export function joinLabels(names: readonly string[], comma: string): string {
  return names
    .map((name) => (NEEDS_QUOTES.test(name) ? `"${name.replaceAll('"', '""')}"` : name))
    .join(comma);
}

/** Also reads `[a, b]`, `#a #b` and a name on each line. */
export function splitLabels(text: string): string[] {
  const list = HASHTAGS.test(text) ? text.replace(/\s+/g, ',') : text.replace(/^\[([^]*)\]$/, '$1');
  return Array.from(list.matchAll(NAME), ([bare, quoted]) =>
    (quoted?.replaceAll('""', '"') ?? bare.trim().replace(/^(?:[-*] +)?#?|^'(?=.*'$)/, '')).trim(),
  ).filter(Boolean);
}
