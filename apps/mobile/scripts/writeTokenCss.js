const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const tokens = require('../src/theme/tokens.json');

/** Classes and drawings share one set of colours: this turns it into the CSS that Uniwind reads. */
module.exports = function writeTokenCss() {
  const variants = Object.entries(tokens).map(([scheme, colors]) => {
    const variables = Object.entries(colors).map(([name, value]) => `--color-${name}: ${value};`);
    return `@variant ${scheme} {\n${variables.join('\n')}\n}`;
  });
  const css = `@layer theme {\n:root {\n${variants.join('\n')}\n}\n}\n`;
  const path = join(__dirname, '../src/theme/tokens.generated.css');
  if (!existsSync(path) || readFileSync(path, 'utf8') !== css) writeFileSync(path, css);
};
