import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { listModuleFiles, readModuleFile } from './module-files';

registerDynamicLanguage({ swift });

/** The parser recovers with an ERROR node, or by inserting a missing token, which has no text. */
function listErrorNodes(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(listErrorNodes);
}

function listErrorLines(source) {
  return listErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}

test.each([
  ['an unclosed block', 'func run() {\n  print("a")\n'],
  ['an unclosed call', 'func run() {\n  print("a"\n}\n'],
  ['a missing value', 'let count = = 1\n'],
])('the check reports %s', (_description, source) => {
  expect(listErrorLines(source)).not.toEqual([]);
});

test('every Swift file in modules/ parses', () => {
  const errors = listModuleFiles(/\.swift$/).flatMap((filePath) =>
    listErrorLines(readModuleFile(filePath)).map((line) => `${filePath}:${line}`),
  );

  expect(errors).toEqual([]);
});
