// Remakes assets/fonts: `node scripts/makeLetterFonts.js`. The sources weigh 200 MB, so they are fetched
// here and are not dependencies.
const { execFileSync } = require('node:child_process');
const { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const subsetFont = require('subset-font');

const OUTPUT = join(__dirname, '../assets/fonts');

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Every character of a two-byte encoding with these first and second bytes. */
function charactersOf(encoding, leads, trails) {
  const decoder = new TextDecoder(encoding);
  return leads.flatMap((lead) => trails.map((trail) => decoder.decode(Uint8Array.of(lead, trail)))).join('');
}

const LATIN_AND_PUNCTUATION = String.fromCodePoint(
  ...range(0x20, 0x17f),
  ...range(0x2010, 0x2027),
  ...range(0x3000, 0x301f),
  ...range(0xff01, 0xff5e),
);
const GB2312 = charactersOf('gbk', range(0xa1, 0xf7), range(0xa1, 0xfe));
const COMMON_BIG5 = charactersOf('big5', range(0xa1, 0xc6), [...range(0x40, 0x7e), ...range(0xa1, 0xfe)]);

const FONTS = [
  // Lora's name is reserved by its licence, so it ships unmodified.
  { name: 'Lora', source: '@expo-google-fonts/lora@0.4.2' },
  { name: 'NotoSerifSC', source: '@expo-google-fonts/noto-serif-sc@0.4.3', keep: GB2312 },
  { name: 'NotoSerifTC', source: '@expo-google-fonts/noto-serif-tc@0.4.4', keep: COMMON_BIG5 },
];

async function makeFont({ name, source, keep }) {
  const cwd = mkdtempSync(join(tmpdir(), 'letter-font-'));
  const archive = execFileSync('npm', ['pack', '--silent', source], { cwd, encoding: 'utf8' }).trim();
  const regular = `package/400Regular/${name}_400Regular.ttf`;
  execFileSync('tar', ['-xzf', archive, regular, 'package/LICENSE_FONT'], { cwd });

  const whole = readFileSync(join(cwd, regular));
  const font = keep ? await subsetFont(whole, LATIN_AND_PUNCTUATION + keep, { targetFormat: 'sfnt' }) : whole;
  writeFileSync(join(OUTPUT, `${name}.ttf`), font);
  copyFileSync(join(cwd, 'package/LICENSE_FONT'), join(OUTPUT, `${name}-LICENSE.txt`));
  rmSync(cwd, { recursive: true });
}

void Promise.all(FONTS.map(makeFont));
