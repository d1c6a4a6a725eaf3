import path from 'node:path';

import { listCaptures, type SourceFile } from './project';

const PACKAGE_FILE_NAME = 'NinekeyPackage.kt';
const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double', float: 'Float', int: 'Int', void: 'Unit' };

const JAVA_METHOD_PATTERN = /^ {2}(?:public abstract )?((?:@Nullable )?\w+) (\w+)\((.*)\);$/gm;
const KOTLIN_OVERRIDE_PATTERN = /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g;

function splitParameters(parameterList: string): string[] {
  return parameterList.split(',').map((parameter) => parameter.trim()).filter(Boolean);
}

/** `typeArgument` replaces the `T` of a view manager interface. */
function toKotlinType(javaType: string, typeArgument: string): string {
  const typeName = javaType.replace('@Nullable ', '');
  const kotlinName = typeName === 'T' ? typeArgument : (KOTLIN_TYPES[typeName] ?? typeName);
  return typeName === javaType ? kotlinName : `${kotlinName}?`;
}

function listExpectedSignatures(javaText: string, typeArgument: string): string[] {
  return [...javaText.matchAll(JAVA_METHOD_PATTERN)].map(([, returnType = '', name, parameterList = '']) => {
    const parameters = splitParameters(parameterList).map((parameter) => {
      const nameIndex = parameter.lastIndexOf(' ');
      return `${parameter.slice(nameIndex + 1)}: ${toKotlinType(parameter.slice(0, nameIndex), typeArgument)}`;
    });
    return `${name}(${parameters.join(', ')}): ${toKotlinType(returnType, typeArgument)}`;
  });
}

function listOverrideSignatures(kotlinText: string): string[] {
  return [...kotlinText.matchAll(KOTLIN_OVERRIDE_PATTERN)].map(
    ([, name, parameterList = '', returnType = 'Unit']) => `${name}(${splitParameters(parameterList).join(', ')}): ${returnType}`,
  );
}

function findRegistrationErrors(specName: string, implementation: SourceFile, packageText: string): string[] {
  const className = path.basename(implementation.path, '.kt');
  const componentName = /^(\w+)ManagerInterface$/.exec(specName)?.[1];
  const registration = componentName ? `${className}()` : `${specName}.NAME to ::${className}`;
  const errors = packageText.includes(registration) ? [] : [`${PACKAGE_FILE_NAME} lacks ${registration}`];
  if (componentName && !implementation.text.includes(`getName(): String = "${componentName}"`)) {
    errors.push(`${className}.getName() does not return "${componentName}"`);
  }
  return errors;
}

function findSpecErrors(specFile: SourceFile, kotlinFiles: SourceFile[], packageText: string): string[] {
  const specName = path.basename(specFile.path, '.java');
  const supertypePattern = new RegExp(`\\b${specName}(?:\\(|<(\\w+)>)`);
  const implementation = kotlinFiles.find(({ text }) => supertypePattern.test(text));
  if (!implementation) return [`No Kotlin class implements ${specName}`];

  const typeArgument = supertypePattern.exec(implementation.text)?.[1] ?? '';
  const overrides = listOverrideSignatures(implementation.text);
  const emitters = listCaptures(specFile.text, /void (emitOn\w+)\(/g);
  const calledEmitters = listCaptures(implementation.text, /(emitOn\w+)\(/g);
  return [
    ...listExpectedSignatures(specFile.text, typeArgument)
      .filter((signature) => !overrides.includes(signature))
      .map((signature) => `${implementation.path} lacks override fun ${signature}`),
    ...emitters.filter((name) => !calledEmitters.includes(name)).map((name) => `${implementation.path} never calls ${name}`),
    ...calledEmitters.filter((name) => !emitters.includes(name)).map((name) => `${specName} has no method ${name}`),
    ...findRegistrationErrors(specName, implementation, packageText),
  ];
}

/** Compares generated module specs and view manager interfaces with the Kotlin that implements them. */
export function findBindingErrors(specFiles: SourceFile[], kotlinFiles: SourceFile[]): string[] {
  const getText = (fileName: string) => kotlinFiles.find((file) => path.basename(file.path) === fileName)?.text ?? '';
  const errors = specFiles.flatMap((specFile) => findSpecErrors(specFile, kotlinFiles, getText(PACKAGE_FILE_NAME)));
  if (!getText('MainApplication.kt').includes('NinekeyPackage()')) errors.push('MainApplication.kt lacks NinekeyPackage()');
  return errors;
}
