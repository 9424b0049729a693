// Writes the app's own privacy text, in all its languages, as one page for the publisher to host.

const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { escape } = require('es-toolkit/string/escape');

const strings = require('../../plugins/systemStrings');

const FOLDER = process.argv[2] ?? join(__dirname, '../../dist-release');
const STYLE =
  'body{font:1rem/1.6 system-ui,sans-serif;max-width:40rem;margin:auto;padding:1rem}article{margin:3rem 0}';

function article(language) {
  const { title, summary, sections } = require(`../../src/i18n/${language}/privacy.ts`).default;
  return [
    `<article id="${language}" lang="${language}">`,
    `<h1>${escape(`${strings[language].name} · ${title}`)}</h1>`,
    `<p>${escape(summary)}</p>`,
    ...Object.values(sections).map(
      ({ heading, text }) => `<h2>${escape(heading)}</h2>\n<p>${escape(text)}</p>`,
    ),
    '</article>',
  ].join('\n');
}

const page = [
  '<!doctype html>',
  '<html lang="en">',
  '<meta charset="utf-8">',
  '<meta name="viewport" content="width=device-width, initial-scale=1">',
  '<meta name="color-scheme" content="light dark">',
  `<title>${escape(strings.en.name)} privacy policy</title>`,
  `<style>${STYLE}</style>`,
  ...Object.keys(strings).map(article),
  '</html>\n',
].join('\n');

mkdirSync(FOLDER, { recursive: true });
writeFileSync(join(FOLDER, 'privacy.html'), page);
console.log(`Wrote ${join(FOLDER, 'privacy.html')}`);
