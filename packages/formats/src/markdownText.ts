// How the user's words are written into Markdown and read back. Each pair of rules undoes the other.

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', nbsp: '\u00a0' };
const LAST_CODE_POINT = 0x10ffff;
/** Far past what any field holds. Such a line is left as it is, to be refused for its length. */
const LONGEST_LINE = 250_000;

const asEntity = (character: string): string => `&#${character.charCodeAt(0)};`;

// Most text has nothing to escape. As one pattern, these would each be tried at every character.
const MARKUP = /[\\`*_[\]<>#|~$&\0\n\r\u2028\u2029]/;
const MARKUP_AT_START = /^(?:[-+=\s]|\d+[.)])/;

/** For a heading or a list item, which must stay on one line. */
export function escapeLine(text: string): string {
  if (!MARKUP.test(text) && !MARKUP_AT_START.test(text) && text.trimEnd() === text) return text;
  return text
    .replace(/[\\`*_[\]<>#|~$]|&(?=[#\w])/g, '\\$&')
    .replace(/^[-+=]/, '\\$&')
    .replace(/^(\d{1,9})([.)])(?=\s|$)/, '$1\\$2')
    .replace(/^\s|\s$|[\0\n\r\u2028\u2029]/g, asEntity);
}

/** Two spaces end a line where the user ended it. */
export function escapeText(text: string): string {
  if (!text.includes('\n')) return escapeLine(text);
  const lines = text.split('\n').map(escapeLine);
  return lines.map((line, index) => (line && lines[index + 1] ? `${line}  ` : line)).join('\n');
}

export function unescapeLine(line: string): string {
  if (line.length > LONGEST_LINE || !/[\\&]/.test(line)) return line;
  return line.replace(
    /`[^`]+`|\\([!-/:-@[-`{-~])|&#(\d{1,7});|&(\w{2,4});/g,
    (whole, escaped?: string, code?: string, name?: string) => {
      if (code && Number(code) <= LAST_CODE_POINT) return String.fromCodePoint(Number(code));
      return escaped ?? ENTITIES[name ?? ''] ?? whole;
    },
  );
}
