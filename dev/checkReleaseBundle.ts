// Usage: tsx dev/checkReleaseBundle.ts <bundle>, for a bundle that is not minified and has its source map beside it.
// Fails if the bundle has a module from dev/, or if a class that src/ uses has no effect on a phone.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

import ts from 'typescript';

/** NativeWind's compiled form of one class. `n` has its rules, and `d` a rule's declarations. */
interface CompiledClass {
  n?: { d?: unknown[] }[];
  warnings?: { property: string }[];
}

const COMPILED_STYLES = /injectData\)\((\{"\$compiled".*\})\);$/m;
const CLASS_HOLDER_NAME = /class(es|name)?$/i;

function readCompiledClasses(bundlePath: string): Record<string, CompiledClass | undefined> {
  const styles = COMPILED_STYLES.exec(readFileSync(bundlePath, 'utf8'))?.[1];
  if (!styles) {
    throw new Error(`${bundlePath} has no compiled NativeWind styles`);
  }
  return runInNewContext(`(${styles})`).rules;
}

/** The preview may still apply such a class, so only this check finds it. */
function isDropped(compiledClass: CompiledClass = {}): boolean {
  const hasDeclarations = compiledClass.n?.some(rule => rule.d?.length);
  // A vendor-prefixed property, such as -webkit-margin-end, repeats a standard one.
  return !hasDeclarations || (compiledClass.warnings ?? []).some(({ property }) => !property.startsWith('-'));
}

/** The classes in the strings of `className` props, and of variables and properties with a name like `SIZE_CLASSES`. */
function listClasses(node: ts.Node, isInsideHolder = false): string[] {
  if (ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node)) {
    return isInsideHolder ? node.text.split(/\s+/).filter(Boolean) : [];
  }
  // A string in a comparison or in a subscript selects a class, and is not one.
  const isComparison = ts.isBinaryExpression(node) && /^[=!]==$/.test(node.operatorToken.getText());
  if (isComparison || ts.isElementAccessExpression(node)) {
    return [];
  }
  const name = ts.getNameOfDeclaration(node as ts.Declaration)?.getText() ?? '';
  const classes: string[] = [];
  node.forEachChild(child => {
    classes.push(...listClasses(child, isInsideHolder || CLASS_HOLDER_NAME.test(name)));
  });
  return classes;
}

function listErrors(bundlePath: string): string[] {
  const compiledClasses = readCompiledClasses(bundlePath);
  const sourceMap: { sources: string[]; sourcesContent: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.flatMap((source, index) => {
    const modulePath = path.relative(process.cwd(), source);
    if (modulePath.startsWith('dev/')) {
      return [`The release bundle contains ${modulePath}`];
    }
    if (!/^src\/.*\.tsx?$/.test(modulePath)) {
      return [];
    }
    const sourceFile = ts.createSourceFile(modulePath, sourceMap.sourcesContent[index], ts.ScriptTarget.Latest, true);
    return listClasses(sourceFile)
      .filter(className => isDropped(compiledClasses[className]))
      .map(className => `${modulePath}: NativeWind drops the class "${className}" on a phone`);
  });
}

const errors = listErrors(process.argv[2]);
errors.forEach(error => console.error(`error: ${error}`));
process.exit(errors.length > 0 ? 1 : 0);
