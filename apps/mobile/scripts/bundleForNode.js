const { readFileSync } = require('node:fs');
const { dirname, extname, join, relative } = require('node:path');

const { build } = require('esbuild');

const APP = join(__dirname, '..');

/** In one script every file would share a `__dirname`. */
const ownFolders = {
  name: 'own-folders',
  setup(bundler) {
    bundler.onLoad({ filter: /\.[jt]s$/ }, ({ path }) => {
      const source = readFileSync(path, 'utf8');
      if (!source.includes('__dirname')) return undefined;
      const contents = source.replaceAll('__dirname', JSON.stringify(dirname(path)));
      return { contents, loader: extname(path).slice(1) };
    });
  },
};

/** Turns a TypeScript file and the workspace code that it imports into one script for Node, and gives its path. */
module.exports = async function bundleForNode(source) {
  const outfile = join(APP, 'dist-node', `${relative(APP, source)}.mjs`);
  await build({
    entryPoints: [source],
    outfile,
    bundle: true,
    sourcemap: true,
    platform: 'node',
    format: 'esm',
    external: ['yoga-layout', 'expo', '@expo/*', '@playwright/test', 'esbuild'],
    alias: { '@': join(APP, 'src') },
    plugins: [ownFolders],
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
  return outfile;
};
