import { backdropColorOf } from '@journal/core';

import type { PhotoBlock, VisibleBlock } from './blocks';

const TAGS = { cover: 'h1', title: 'h2', heading: 'h3', label: 'h4', text: 'p', item: 'p', note: 'p' };
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const BASE64_STEP = 3 * 2048;

const STYLE = `
@page { margin: 18mm; }
body { margin: 0; color: #1e293b; font: 10.5pt/1.55 system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, h4, p { margin: 0; white-space: pre-wrap; }
h1, h2, h3, h4 { break-after: avoid; }
h1, h2 { font-family: Georgia, serif; line-height: 1.25; }
h1 { margin-bottom: 4pt; font-size: 24pt; }
h2 { margin-top: 22pt; padding-top: 14pt; border-top: 0.5pt solid #cbd5e1; font-size: 16pt; }
h3 { margin-top: 10pt; color: #047857; font-size: 9.5pt; }
h4 { margin-top: 6pt; color: #475569; font-size: 9.5pt; }
.item { display: list-item; margin-left: 14pt; }
.note { color: #475569; font-size: 9.5pt; }
img { max-width: 48%; max-height: 75mm; margin: 6pt 6pt 0 0; vertical-align: top; break-inside: avoid; }
img { -webkit-print-color-adjust: exact; print-color-adjust: exact; }`;

const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

function base64Of(bytes: Uint8Array): string {
  let text = '';
  for (let at = 0; at < bytes.length; at += BASE64_STEP) {
    text += btoa(Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + BASE64_STEP)));
  }
  return text;
}

function imageTag({ text, media }: PhotoBlock, bytes: Uint8Array): string {
  const backdrop = backdropColorOf(media);
  const [type, style] = backdrop ? ['png', ` style="background: ${backdrop}"`] : ['jpeg', ''];
  return `<img alt="${escapeHtml(text)}"${style} src="data:image/${type};base64,${base64Of(bytes)}">`;
}

type ReadPhoto = (block: PhotoBlock) => Promise<Uint8Array>;

/** A page to print. Its photos are inside it, because printing on iOS cannot read files. */
export async function writeHtml(
  blocks: readonly VisibleBlock[],
  language: string,
  readPhoto: ReadPhoto,
): Promise<string> {
  const body: string[] = [];
  for (const block of blocks) {
    const text = escapeHtml(block.text);
    body.push(
      block.kind === 'photo'
        ? imageTag(block, await readPhoto(block))
        : `<${TAGS[block.kind]} class="${block.kind}" dir="auto">${text}</${TAGS[block.kind]}>`,
    );
  }
  return `<!doctype html><html lang="${escapeHtml(language)}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${escapeHtml(blocks[0]?.text ?? '')}</title><style>${STYLE}</style></head>
<body>${body.join('\n')}</body></html>`;
}
