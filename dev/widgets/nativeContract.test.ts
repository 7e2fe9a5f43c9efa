import { readFileSync } from 'node:fs';

import { inboxActionSchema } from '@dayring/core/widgets/inboxAction';
import { SNAPSHOT_VERSION, snapshotSchema } from '@dayring/core/widgets/snapshot';
import { widgets as english } from '@dayring/mobile/src/locales/en/widgets';
import { widgets as russian } from '@dayring/mobile/src/locales/ru/widgets';
import { NOTIFICATION_GROUPS } from '@dayring/mobile/src/services/notifications/notifications';
import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

// No Swift or Kotlin compiler runs in CI, so these tests read the declarations as text.

interface JsonSchema {
  type?: string;
  const?: unknown;
  enum?: string[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

const KOTLIN_DIRECTORY = 'modules/surfaces/android/src/main/java/app/dayring/surfaces';
const JSON_TYPES: Record<string, string> = {
  String: 'string',
  Bool: 'boolean',
  Double: 'number',
  Int: 'integer',
  Int64: 'integer',
  Long: 'integer',
  JSONObject: 'object',
  JSONArray: 'array',
};

const readSource = (filePath: string) => readFileSync(`mobile/${filePath}`, 'utf8');
const listMatches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]!);
const convertSchema = (schema: z.ZodType) => z.toJSONSchema(schema) as JsonSchema;
const getJsonType = (schema?: JsonSchema) => (Number.isInteger(schema?.const) ? 'integer' : schema?.type);
const findBody = (source: string, declaration: string) =>
  new RegExp(`^${declaration}\\b.*\\{\\n([^]*?)^\\}`, 'm').exec(source)?.[1];
const listSwiftCases = (source: string, name: string) =>
  findBody(source, `enum ${name}`)?.replace('case', '').match(/\w+/g);

function listSwiftFields(source: string, structName: string) {
  const body = findBody(source, `struct ${structName}`) ?? '';
  return [...body.matchAll(/(?:let|var) (\w+): (\[?)(\w+)\]?(\??)/g)].map(
    ([, name, bracket, type, mark]) => ({
      name: name!,
      type: type!,
      isArray: bracket === '[',
      isOptional: mark === '?',
    }),
  );
}

describe('the snapshot', () => {
  const swiftSource = readSource('targets/watch/_shared/Snapshot.swift');
  const kotlinSource = readSource(`${KOTLIN_DIRECTORY}/Snapshot.kt`);

  interface FieldPair {
    path: string;
    actual: unknown;
    expected: unknown;
  }

  function pairSwiftFields(structName: string, schema: JsonSchema | undefined, path: string): FieldPair[] {
    return listSwiftFields(swiftSource, structName).flatMap(({ name, type, isArray, isOptional }) => {
      const property = schema?.properties?.[name];
      const element = property?.items ?? property;
      const cases = listSwiftCases(swiftSource, type);
      const pair = {
        path: `${path}.${name}`,
        actual: { type: cases ?? JSON_TYPES[type] ?? 'object', isArray, isOptional },
        expected: {
          type: cases ? element?.enum : getJsonType(element),
          isArray: property?.type === 'array',
          isOptional: !schema?.required?.includes(name),
        },
      };
      return [pair, ...pairSwiftFields(type, element, pair.path)];
    });
  }

  function pairKotlinFields(className: string, schema: JsonSchema | undefined, path: string): FieldPair[] {
    const classNames = listMatches(kotlinSource, /^class (\w+)/gm);
    const body = kotlinSource.split(/^class /m).find((text) => text.startsWith(`${className}(`))!;
    return body
      .split(/\bval /)
      .slice(1)
      .flatMap((declaration) => {
        const [, accessor, type, name] = /json\s*\.(get|opt)(\w+)\("(\w+)"\)/.exec(declaration)!;
        const property = schema?.properties?.[name!];
        const pair = {
          path: `${path}.${name}`,
          actual: { type: JSON_TYPES[type!], isOptional: accessor === 'opt' },
          expected: { type: getJsonType(property), isOptional: !schema?.required?.includes(name!) },
        };
        const nestedClass = declaration.match(/\w+/g)!.find((word) => classNames.includes(word));
        return [
          pair,
          ...(nestedClass ? pairKotlinFields(nestedClass, property?.items ?? property, pair.path) : []),
        ];
      });
  }

  it.each(pairSwiftFields('Snapshot', convertSchema(snapshotSchema), ''))(
    'has $path as Swift decodes it',
    ({ actual, expected }) => {
      expect(actual).toEqual(expected);
    },
  );

  it.each(pairKotlinFields('Snapshot', convertSchema(snapshotSchema), ''))(
    'has $path as Kotlin reads it',
    ({ actual, expected }) => {
      expect(actual).toEqual(expected);
    },
  );

  it('has the version that Swift and Kotlin accept', () => {
    expect(swiftSource).toContain(`supportedVersion = ${SNAPSHOT_VERSION}\n`);
    expect(kotlinSource).toContain(`SNAPSHOT_VERSION = ${SNAPSHOT_VERSION}\n`);
  });
});

describe("Swift's InboxAction", () => {
  const source = readSource('targets/watch/_shared/InboxAction.swift');
  const fields = listSwiftFields(source, 'InboxAction');
  const variants = inboxActionSchema.options.map((option) => convertSchema(option).properties!);

  it('has exactly the fields of the schema', () => {
    expect(fields.map(({ name }) => name).sort()).toEqual(uniq(variants.flatMap(Object.keys)).sort());
  });

  it.each(fields)('encodes $name as the schema expects', ({ name, type, isOptional }) => {
    const properties = variants.flatMap((variant) => variant[name] ?? []);
    const cases = listSwiftCases(source, type);

    expect({ type: cases ?? JSON_TYPES[type], isOptional }).toEqual({
      type: cases
        ? properties.flatMap((property) => property.enum ?? property.const)
        : getJsonType(properties[0]),
      isOptional: properties.length < variants.length,
    });
  });
});

describe('the bridges', () => {
  it.each([
    ['modules/surfaces/iosSurfacesModule.ts', 'modules/surfaces/ios/SurfacesModule.swift'],
    ['modules/surfaces/androidSurfacesModule.ts', `${KOTLIN_DIRECTORY}/SurfacesModule.kt`],
  ])('%s declares the functions of its native module', (declarationPath, nativePath) => {
    expect(listMatches(readSource(declarationPath), /^ {2}(\w+Async)\(/gm)).toEqual(
      listMatches(readSource(nativePath), /AsyncFunction\S*\("(\w+)"/g),
    );
  });

  it.each(['itemId', 'json', 'snapshot'])('uses the key "%s" on the watch and on the phone', (key) => {
    expect(readSource('targets/watch/PhoneLink.swift')).toContain(`"${key}"`);
    expect(readSource('src/services/surfaces/deviceSurfaces.ios.ts')).toContain(` ${key}: `);
  });

  it("posts Android's countdown to a channel that the app creates", () => {
    const [channelId] = listMatches(
      readSource(`${KOTLIN_DIRECTORY}/RescueNotification.kt`),
      /CHANNEL_ID = "(\w+)"/g,
    );

    expect(NOTIFICATION_GROUPS).toContain(channelId);
  });
});

describe("Siri's phrases", () => {
  const readStrings = (locale: string) =>
    readSource(`targets/intents/${locale}.lproj/AppShortcuts.strings`).replaceAll(
      '${applicationName}',
      'Dayring',
    );

  it.each(['en', 'ru'])('are all listed for %s', (locale) => {
    const source = readSource('targets/intents/DayringShortcuts.swift').replaceAll(
      '\\(.applicationName)',
      'Dayring',
    );

    expect(listMatches(readStrings(locale), /^"(.+)" =/gm)).toEqual(
      listMatches(source, /"([\w ]*Dayring[\w ]*)"/g),
    );
  });

  it.each([
    ['en', english],
    ['ru', russian],
  ])('include those that the app suggests in %s', (locale, messages) => {
    const suggestedPhrases = Object.values<string>(messages.screen.phrases).map((quotation) =>
      quotation.slice(1, -1),
    );

    expect(listMatches(readStrings(locale), /= "(.+)";/g)).toEqual(expect.arrayContaining(suggestedPhrases));
  });
});
