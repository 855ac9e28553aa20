import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { basename, dirname } from 'node:path';
import { test } from 'node:test';
import { captures, missingFrom, nativeFiles, textOf } from './project';

/** The parser marks what it cannot read, and stands an empty node in for a missing token. */
function faultsIn(node: SgNode): number[] {
  const isFault = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault ? [node.range().start.line + 1] : node.children().flatMap(faultsIn);
}

/** Kotlin needs a JVM, so .ci/run checks it with ktlint. */
export function checkSyntax(): void {
  registerDynamicLanguage({ swift });

  test('the Swift parser notices a fault', () => {
    assert.notDeepEqual(faultsIn(parse('swift', 'func f() { g(1, }').root()), []);
  });

  for (const file of nativeFiles('.swift')) {
    test(file, () => assert.deepEqual(faultsIn(parse('swift', textOf(file)).root()), []));
  }

  test('Android resources are well formed, and every one that is used exists', async () => {
    const files = nativeFiles('.xml');
    await Promise.all(files.map((file) => XML.parseXMLAsync(textOf(file))));
    const [xml, kotlin] = [files, nativeFiles('.kt')].map((each) => each.map(textOf).join(''));
    const defined = [
      ...files.map((file) => `${basename(dirname(file))}/${basename(file, '.xml')}`),
      ...captures(xml, /@\+(id\/\w+)/g),
      ...captures(xml, /<((?:string|color|style) name="[\w.]+)/g).map((tag) =>
        tag.replace(' name="', '/'),
      ),
    ];
    const used = [
      ...captures(xml, /@(\w+\/[\w.]+)/g),
      ...captures(kotlin, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ];
    assert.deepEqual(missingFrom(defined, used), []);
  });
}
