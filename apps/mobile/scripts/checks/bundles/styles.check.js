const assert = require('node:assert/strict');
const { test } = require('node:test');
const { runInNewContext } = require('node:vm');

const tokens = require('../../../src/theme/tokens.json');
const { find, read } = require('../project');

// Jest resolves no classes and a browser reads them as CSS, so only the bundle shows what a phone gets.

const CLASS_ATTRIBUTE = /lassName=(?:"([^"]+)"|\{cn\(([^}]+)\})/g;
// Not the right side of a comparison, or an index.
const CLASS_LITERAL = /(?:^|[,?:&])\s*'([^']*)'/g;
const BROWSER_VALUE = /\d(r?em|[ds]?v[hw]|ch)\b|calc\(|var\(|undefined|NaN|^(fixed|sticky|grid|flow|table)$/;
// Tailwind adds a style to each side of a border, and a phone needs no `touch-action`.
const HARMLESS = /^(border(Top|Right|Bottom|Left)Style|touchAction|rotateZ)$/;
const KNOWN = read('node_modules/react-native/Libraries/Components/View/ReactNativeStyleAttributes.js');

const usedClasses = new Set(
  find('{app,src}/**/*.tsx')
    .filter((path) => !path.includes('.web.'))
    .flatMap((path) => [...read(path).matchAll(CLASS_ATTRIBUTE)])
    .flatMap(([, plain, call]) => plain ?? [...call.matchAll(CLASS_LITERAL)].map((match) => match[1]))
    .flatMap((classes) => classes.split(/\s+/))
    .filter((name) => name !== '' && !name.startsWith('web:')),
);

function compiledStyles(platform) {
  const [bundle] = find(`dist/_expo/static/js/${platform}/*.js`);
  const source = read(bundle)
    .split('\n')
    .find((line) => line.includes('__uniwind-theme-dark'));
  let compiled;
  const Uniwind = { __reinit: (generate) => (compiled = generate({})) };
  runInNewContext(source, { __d: (factory) => factory({}, () => ({ Uniwind }), null, null, {}, {}, []) });
  return compiled;
}

function styleOf({ stylesheet, vars, scopedVars }, name, scheme) {
  const entries = stylesheet[name].flatMap((rule) => rule.entries);
  const scope = { ...vars, ...scopedVars[`__uniwind-theme-${scheme}`], ...Object.fromEntries(entries) };
  return entries.filter(([key]) => !key.startsWith('--')).map(([key, valueIn]) => [key, valueIn(scope)]);
}

for (const platform of ['ios', 'android']) {
  const compiled = compiledStyles(platform);

  test(`every class gives ${platform} a style that React Native knows`, () => {
    const isSound = ([key, value]) =>
      (KNOWN.includes(`  ${key}:`) || HARMLESS.test(key)) && !BROWSER_VALUE.test(String(value));
    assert.ok(usedClasses.has('bg-page'));
    assert.deepEqual(
      [...usedClasses].filter(
        (name) => !compiled.stylesheet[name] || !styleOf(compiled, name, 'light').every(isSound),
      ),
      [],
    );
  });

  test(`${platform} has every colour in both schemes, and none of the browser's classes`, () => {
    for (const [scheme, colors] of Object.entries(tokens)) {
      const held = compiled.scopedVars[`__uniwind-theme-${scheme}`];
      for (const [name, color] of Object.entries(colors)) assert.equal(held[`--color-${name}`](), color);
    }
    assert.deepEqual(
      Object.keys(compiled.stylesheet).filter((name) => name.startsWith('web:')),
      [],
    );
  });
}
