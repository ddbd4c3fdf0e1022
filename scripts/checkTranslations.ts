import {readdirSync, readFileSync} from 'node:fs';

import {en} from '@/translations/en';
import {ja} from '@/translations/ja';

type Tree = {[key: string]: string | Tree};

/** Each key, less its plural ending, with the variables that it takes. */
const variablesOf = (tree: Tree, path = ''): [string, string][] =>
  Object.entries(tree).flatMap(([name, value]) => {
    if (typeof value !== 'string') return variablesOf(value, `${path}${name}.`);
    if (name.endsWith('_one')) return [];
    const names = [...new Set(value.match(/(?<={{)\w+/g))].sort();
    return [[path + name.replace(/_other$/, ''), names.join()]];
  });

const source = ['src', 'watch', 'scripts']
  .flatMap(folder =>
    readdirSync(folder, {recursive: true, encoding: 'utf8'})
      .filter(file => /(?<!\.test)\.tsx?$/.test(file))
      .map(file => readFileSync(`${folder}/${file}`, 'utf8')),
  )
  .join('\n');

const english = new Map(variablesOf(en));
const japanese = new Map(variablesOf(ja));

const faults = [
  ...[...new Set([...english.keys(), ...japanese.keys()])]
    .filter(key => english.get(key) !== japanese.get(key))
    .map(key => `${key} is missing or has other variables in one language`),
  ...[...source.matchAll(/UserError\(\s*'([\w.]+)'/g)]
    .filter(([, key]) => !english.has(key))
    .map(([, key]) => `${key} is thrown but has no message`),
];

const builtPrefixes = source.match(/(?<=`)\w+\.[\w.]*(?=\$\{)/g) ?? [];
for (const key of english.keys()) {
  const isUsed =
    source.includes(key) || builtPrefixes.some(start => key.startsWith(start));
  if (!isUsed) console.warn(`${key} may be unused`);
}

faults.forEach(fault => console.error(fault));
process.exitCode = faults.length > 0 ? 1 : 0;
