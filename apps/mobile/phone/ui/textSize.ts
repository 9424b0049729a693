import type { Props } from './view';

const DEFAULT_FONT_SIZE = 14;
/** Shares of the font size, near the system fonts' averages. */
const LETTER_WIDTH = 0.52;
const LINE_HEIGHT = 1.2;
/** Han, kana, full-width forms, icon glyphs and emoji are square, and a line may break after any of them. */
const WIDE = '\\u2e80-\\u9fff\\ue000-\\uffef\\u{1f000}-\\u{1ffff}';
const IS_WIDE = new RegExp(`^[${WIDE}]`, 'u');
const UNBROKEN_RUN = new RegExp(`[${WIDE}]|[^\\s${WIDE}]+ *| +`, 'gu');

/** An estimate: there are no font metrics here. */
export function textSize(
  text: string,
  props: Props,
  fontScale: number,
  maxWidth: number,
): { width: number; height: number } {
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(fontScale, Number(props.maxFontSizeMultiplier) || Infinity);
  const fontSize = Number(props.fontSize ?? DEFAULT_FONT_SIZE) * scale;
  const lineHeight = props.lineHeight ? Number(props.lineHeight) * scale : fontSize * LINE_HEIGHT;
  const room = Math.max(maxWidth, fontSize);
  let lines = 0;
  let widest = 0;
  for (const paragraph of text.split('\n')) {
    let used = 0;
    lines++;
    for (const run of paragraph.match(UNBROKEN_RUN) ?? []) {
      const width = IS_WIDE.test(run) ? fontSize : run.length * fontSize * LETTER_WIDTH;
      if (used > 0 && used + width > room + 0.5) [lines, used] = [lines + 1, 0];
      lines += Math.max(0, Math.ceil(width / (room + 0.5)) - 1);
      used += Math.min(width, room);
      widest = Math.max(widest, used);
    }
  }
  return {
    width: Math.min(widest, maxWidth),
    height: Math.min(lines, Number(props.numberOfLines) || Infinity) * lineHeight,
  };
}
