import { XML } from 'expo/config-plugins';

import { getModulePath, listModuleFiles, readModuleFile } from './module-files';

const moduleNames = listModuleFiles(/^[^/]+\/android\/build\.gradle(\.kts)?$/).map(
  (filePath) => filePath.split('/')[0],
);

function listMatches(filePaths, pattern) {
  return filePaths.flatMap((filePath) => [...readModuleFile(filePath).matchAll(pattern)]);
}

describe.each(moduleNames)('%s', (moduleName) => {
  const files = listModuleFiles(new RegExp(`^${moduleName}/android/src/.*\\.\\w+$`));
  const xmlFiles = files.filter((filePath) => filePath.endsWith('.xml'));
  const kotlinFiles = files.filter((filePath) => filePath.endsWith('.kt'));

  /** Returns `type/name` for each resource in a directory without a qualifier other than density. */
  function listDefinedResources() {
    const fileResources = files.flatMap((filePath) => {
      const match = /\/res\/([a-z]+)(?:-\w*dpi)?\/(\w+)\./.exec(filePath);
      return match === null ? [] : `${match[1]}/${match[2]}`;
    });
    const valueFiles = xmlFiles.filter((filePath) => filePath.includes('/res/values/'));
    const values = listMatches(valueFiles, /<(\w+) name="([\w.]+)"/g);
    const ids = listMatches(xmlFiles, /@\+(id)\/(\w+)/g);
    return [...fileResources, ...[...values, ...ids].map(([, type, name]) => `${type}/${name}`)];
  }

  test('every XML file is well-formed', async () => {
    for (const filePath of xmlFiles) {
      await expect(XML.readXMLAsync({ path: getModulePath(filePath) })).resolves.toBeDefined();
    }
  });

  test('every resource reference in XML and Kotlin resolves', () => {
    const references = [
      ...listMatches(xmlFiles, /[">]@(\w+)\/([\w.]+)(?=["<])/g),
      ...listMatches(kotlinFiles, /(?<![\w.])R\.(\w+)\.(\w+)/g),
    ].map(([, type, name]) => `${type}/${name}`);
    const definedResources = listDefinedResources();

    expect(references.filter((reference) => !definedResources.includes(reference))).toEqual([]);
  });

  test('every class in the manifest and the module config is declared', () => {
    const config = JSON.parse(readModuleFile(`${moduleName}/expo-module.config.json`));
    const manifestClasses = listMatches(xmlFiles, /android:name="(\.[\w.]+)"/g).map(
      ([, name]) => name,
    );
    const classNames = [...(config.android?.modules ?? []), ...manifestClasses].map((name) =>
      name.split('.').at(-1),
    );
    const declaredNames = listMatches(kotlinFiles, /^class (\w+)/gm).map(([, name]) => name);

    expect(declaredNames).toEqual(expect.arrayContaining(classNames));
  });
});
