import { z } from 'zod';

import { parseJson } from '../../utils/parseJson';
import { backupSchema, FORMAT_VERSION, type Backup } from './backupSchema';

export type BackupProblem =
  | { reason: 'tooLarge' | 'unreadable' | 'empty' | 'notUtf8' | 'notJson' }
  | { reason: 'notBackup' | 'newerVersion' }
  /** `path` is the location in the file, such as `shortcuts[1].target`. */
  | { reason: 'invalidValue' | 'duplicateValue' | 'unknownReference'; path: string };

type ParsedBackup =
  { backup: Backup; problem?: never } | { backup?: never; problem: BackupProblem };

interface LocatedValue {
  path: string;
  value: string | number | null;
}

function locateValues<Item>(
  arrayName: string,
  items: Item[],
  field: keyof Item & string,
): LocatedValue[] {
  return items.map((item, index) => ({
    path: `${arrayName}[${index}].${field}`,
    value: item[field] as LocatedValue['value'],
  }));
}

function findDuplicate(values: LocatedValue[]): LocatedValue | undefined {
  const seenValues = new Set<LocatedValue['value']>();
  for (const located of values) {
    if (seenValues.has(located.value)) return located;
    seenValues.add(located.value);
  }
  return undefined;
}

function findUnknownReference(
  references: LocatedValue[],
  ids: LocatedValue[],
): LocatedValue | undefined {
  const knownIds = new Set(ids.map(({ value }) => value));
  return references.find(({ value }) => value !== null && !knownIds.has(value));
}

function findReferenceProblem({ apps, shortcuts, folders, pins }: Backup): BackupProblem | null {
  const folderIds = locateValues('folders', folders, 'id');
  const itemIds = [
    ...locateValues('apps', apps, 'id'),
    ...locateValues('shortcuts', shortcuts, 'id'),
    ...folderIds,
  ];
  const pinnedIds = locateValues('pins', pins, 'itemId');

  const duplicate =
    findDuplicate(itemIds) ??
    findDuplicate(pinnedIds) ??
    findDuplicate(locateValues('pins', pins, 'slot'));
  if (duplicate) return { reason: 'duplicateValue', path: duplicate.path };

  const unknown =
    findUnknownReference(pinnedIds, itemIds) ??
    findUnknownReference(locateValues('apps', apps, 'folderId'), folderIds);
  return unknown ? { reason: 'unknownReference', path: unknown.path } : null;
}

/** Validates the whole file. */
export function parseBackup(text: string): ParsedBackup {
  // `trim` removes a byte-order mark too.
  const jsonText = text.trim();
  if (jsonText === '') return { problem: { reason: 'empty' } };
  // UTF-16 decodes to NUL characters, and a legacy code page to replacement characters.
  if (jsonText.includes('\0') || jsonText.includes('\ufffd')) {
    return { problem: { reason: 'notUtf8' } };
  }

  const json = parseJson(jsonText);
  if (json === undefined) return { problem: { reason: 'notJson' } };

  const formatVersion = z.looseObject({}).safeParse(json).data?.formatVersion;
  if (formatVersion === undefined) return { problem: { reason: 'notBackup' } };
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    return { problem: { reason: 'newerVersion' } };
  }

  const { data: backup, error } = backupSchema.safeParse(json);
  if (error) {
    const path = z.core.toDotPath(error.issues[0]?.path ?? []);
    return { problem: { reason: 'invalidValue', path } };
  }
  const problem = findReferenceProblem(backup);
  return problem ? { problem } : { backup };
}
