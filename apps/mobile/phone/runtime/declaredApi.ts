import { globSync, readFileSync } from 'node:fs';

import { memoize } from 'es-toolkit/function/memoize';

import { linkedModules } from '../../scripts/checks/project';
import type { Platform } from '../../tests/support/native/device';

export type MemberKind = 'sync' | 'async' | 'property' | 'constant';

/** What a module, or one of its classes, offers to JavaScript. */
export interface DeclaredApi {
  members: Map<string, MemberKind>;
  statics: Map<string, MemberKind>;
  classes: Map<string, DeclaredApi>;
  /** The props of its views. */
  props: string[];
}

interface LinkedPackage {
  pods?: { podspecDir: string }[];
  projects?: { sourceDir: string }[];
}

const MODULE_NAME = /(?:^\s*Name\(|@ExpoModule\(|\bval moduleName = )"(\w+)"/m;
const DEFINITION =
  /^( *)(Static)?(AsyncFunction|Function|Property|Constant|Class|View|Prop)(?:<.*>)?\("?(\w+)/gm;
const ANNOTATED_FUNCTION = /@JS\b[^{]*?(suspend )?\bfunc? (\w+)\([^{=]*?(\basync\b[^{]*)?[{=]/g;
const KINDS: Record<string, MemberKind> = {
  Function: 'sync',
  AsyncFunction: 'async',
  Property: 'property',
  Constant: 'constant',
};

const emptyApi = (): DeclaredApi => ({
  members: new Map(),
  statics: new Map(),
  classes: new Map(),
  props: [],
});

function readModule(source: string): DeclaredApi {
  const module = emptyApi();
  let inside: { api: DeclaredApi; indent: number } | null = null;
  for (const [, spaces = '', isStatic, keyword = '', name = ''] of source.matchAll(DEFINITION)) {
    if (inside && spaces.length <= inside.indent) inside = null;
    const kind = KINDS[keyword];
    if (kind) (inside?.api ?? module)[isStatic ? 'statics' : 'members'].set(name, kind);
    else if (keyword === 'Prop') module.props.push(name);
    else inside = { api: emptyApi(), indent: spaces.length };
    if (keyword === 'Class' && inside) module.classes.set(name, inside.api);
  }
  for (const [, suspends, name = '', isAsync] of source.matchAll(ANNOTATED_FUNCTION)) {
    module.members.set(name, suspends || isAsync || name.endsWith('Async') ? 'async' : 'sync');
  }
  return module;
}

/** The Expo modules that a platform links, read from their Swift or Kotlin. */
export const declaredApi = memoize((platform: Platform): Map<string, DeclaredApi> => {
  const packages: LinkedPackage[] = linkedModules(platform === 'ios' ? 'apple' : 'android');
  const patterns = packages.flatMap(({ pods = [], projects = [] }) => [
    ...pods.map(({ podspecDir }) => `${podspecDir}/{.,ios}/**/*Module.swift`),
    ...projects.map(({ sourceDir }) => `${sourceDir}/src/main/**/*.kt`),
  ]);
  const modules = new Map<string, DeclaredApi>();
  for (const path of globSync(patterns, { exclude: ['**/Tests'] })) {
    const source = readFileSync(path, 'utf8');
    const name = MODULE_NAME.exec(source)?.[1];
    if (name) modules.set(name, readModule(source));
  }
  return modules;
});
