import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';
import ts from 'typescript';

import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';

const SWIFT_PATHS = ['modules', 'targets'].flatMap((directory) =>
  readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.swift'))
    .map((filePath) => path.join(directory, filePath)),
);

const parser = new Parser();
parser.setLanguage(Swift as Parser.Language);

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function getSwiftDeclaration(filePath: string, typeName: string): string {
  const declarations = parser.parse(readProjectFile(filePath)).rootNode.descendantsOfType('class_declaration');
  const declaration = declarations.find((node) => node.childForFieldName('name')?.text === typeName);
  if (!declaration) throw new Error(`${filePath} has no type ${typeName}`);

  return declaration.text;
}

function listInterfaceMembers(filePath: string, interfaceName: string): string[] {
  const { statements } = ts.createSourceFile(filePath, readProjectFile(filePath), ts.ScriptTarget.Latest, true);
  const declaration = statements.filter(ts.isInterfaceDeclaration).find(({ name }) => name.text === interfaceName);
  if (!declaration) throw new Error(`${filePath} has no interface ${interfaceName}`);

  return declaration.members.map((member) => member.name?.getText() ?? '').sort();
}

/** The string literals of the declaration that starts with prefix. */
function listStringLiterals(filePath: string, prefix: string): string[] {
  return listMatches(readProjectFile(filePath).split(prefix)[1].split(';')[0], /'([^']+)'/g);
}

function listEnumRawValues(filePath: string, enumName: string): string[] {
  const cases = listMatches(getSwiftDeclaration(filePath, enumName), /case (.+)/g).flatMap((line) => line.split(', '));

  return cases.map((enumCase) => enumCase.split('"')[1] ?? enumCase).sort();
}

it.each(SWIFT_PATHS)('parses %s', (filePath) => {
  expect(parser.parse(readProjectFile(filePath)).rootNode.hasError).toBe(false);
});

describe.each(readdirSync(path.join(PROJECT_DIRECTORY, 'modules')))('the module %s', (directoryName) => {
  const [className] = JSON.parse(readProjectFile(`modules/${directoryName}/expo-module.config.json`)).apple.modules;
  const swiftClass = getSwiftDeclaration(`modules/${directoryName}/ios/${className}.swift`, className);
  const declarationPath = `modules/${directoryName}/index.ts`;

  it('has the name that TypeScript requires', () => {
    const [requiredName] = listMatches(readProjectFile(declarationPath), /requireNativeModule<\w+>\('(\w+)'\)/g);

    expect(swiftClass).toContain(`Name("${requiredName}")`);
  });

  it('has the functions that TypeScript declares', () => {
    expect(listMatches(swiftClass, /Function\("(\w+)"\)/g)).toEqual(listInterfaceMembers(declarationPath, className));
  });
});

it.each([
  ['WorkoutRecord', 'modules/health-kit/ios/HealthRecords.swift', 'modules/health-kit/index.ts'],
  ['WorkoutPageRecord', 'modules/health-kit/ios/HealthRecords.swift', 'modules/health-kit/index.ts'],
  ['HikeRecord', 'modules/health-kit/ios/HealthRecords.swift', 'modules/health-kit/index.ts'],
  ['WatchMessage', 'targets/watch/WatchMessage.swift', 'services/watchMessage.ts'],
])('gives %s the same fields in Swift and TypeScript', (typeName, swiftPath, typeScriptPath) => {
  const swiftFields = listMatches(getSwiftDeclaration(swiftPath, typeName), /\b(?:var|let) (\w+):/g);

  expect(swiftFields).toEqual(listInterfaceMembers(typeScriptPath, typeName));
});

it('decodes every phase that the phone can send', () => {
  const phases = listStringLiterals('services/watchLink.ts', 'phase:');

  expect(listEnumRawValues('targets/watch/WatchMessage.swift', 'WalkPhase')).toEqual(phases);
});

it('decodes every symbol that the phone can send', () => {
  const symbols = [
    ...listStringLiterals('domain/walks/types.ts', 'type TurnDirection ='),
    ...listStringLiterals('domain/guidance/indexedRoute.ts', 'type TurnArrow ='),
    ...listStringLiterals('services/watchMessage.ts', 'type WatchSymbol ='),
  ];

  expect(listEnumRawValues('targets/watch/WatchMessage.swift', 'WatchSymbol')).toEqual(symbols.sort());
});
