import { MAX_STUDENTS_PER_CLASS } from '@classroom/domain/limits';
import { displayNameSchema, normalizeName } from '@classroom/domain/names';
import { useState } from 'react';

import { useClassStudents } from '../../services/use-class-students';
import {
  isRosterTextTooLarge,
  MAX_ROSTER_TEXT_BYTES,
  type NameOrder,
  numberRepeatedNames,
  type ParsedName,
  parseRosterText,
} from './parse-roster-text';

// A full class, plus stray rows that the user can uncheck.
const MAX_PREVIEW_ROW_COUNT = MAX_STUDENTS_PER_CLASS + 20;

export interface PreviewRow extends ParsedName {
  key: string;
  isIncluded: boolean;
  errorMessage: string | undefined;
}

export type PreviewRowEdit = Partial<Pick<PreviewRow, 'displayName' | 'isIncluded'>>;

export interface PastedRoster {
  text: string;
  setText: (text: string) => void;
  nameOrder: NameOrder;
  setNameOrder: (nameOrder: NameOrder) => void;
  rows: PreviewRow[];
  editRow: (key: string, edit: PreviewRowEdit) => void;
  errorMessage: string | undefined;
  /** The display names to add. Empty while the text or an included row has an error. */
  validNames: string[];
}

function buildRows(
  parsedNames: ParsedName[],
  existingNames: string[],
  editsByKey: Record<string, PreviewRowEdit>,
): PreviewRow[] {
  const uniqueNames = numberRepeatedNames(
    parsedNames.map(({ displayName }) => displayName),
    existingNames,
  );
  const countsBySourceName = new Map<string, number>();

  return parsedNames.map(({ sourceName }, index) => {
    // Keyed by name rather than index, so a row keeps its edits when lines above it change.
    const occurrence = (countsBySourceName.get(sourceName) ?? 0) + 1;
    countsBySourceName.set(sourceName, occurrence);
    const key = `${occurrence}:${sourceName}`;
    const { displayName = uniqueNames[index] ?? '', isIncluded = true } = editsByKey[key] ?? {};
    const issue = displayNameSchema.safeParse(displayName).error?.issues[0];
    return {
      key,
      sourceName,
      displayName,
      isIncluded,
      errorMessage: isIncluded ? issue?.message : undefined,
    };
  });
}

/** Holds a pasted list and its editable preview. The text stays in this component's memory. */
export function usePastedRoster({
  classId,
  capacity,
}: {
  classId: string;
  capacity: number;
}): PastedRoster {
  const existingNames = useClassStudents(classId).map(({ displayName }) => displayName);
  const [text, setText] = useState('');
  const [nameOrder, setNameOrder] = useState<NameOrder>('givenFirst');
  const [editsByKey, setEditsByKey] = useState<Record<string, PreviewRowEdit>>({});

  const isTooLarge = isRosterTextTooLarge(text);
  const parsedNames = isTooLarge ? [] : parseRosterText(text, nameOrder);
  const rows = buildRows(parsedNames, existingNames, editsByKey);
  const includedRows = rows.filter(({ isIncluded }) => isIncluded);

  let errorMessage: string | undefined;
  if (isTooLarge) {
    errorMessage = `This is more than ${MAX_ROSTER_TEXT_BYTES / 1024} KB of text. Paste only the names.`;
  } else if (rows.length === 0 && text.trim() !== '') {
    errorMessage = 'No names found. Put one name on each line.';
  } else if (includedRows.length > capacity) {
    errorMessage = `This list has ${includedRows.length} names, but the class has room for ${capacity} more.`;
  }
  const isValid = !errorMessage && includedRows.every((row) => !row.errorMessage);

  return {
    text,
    setText,
    nameOrder,
    setNameOrder,
    rows: rows.length > MAX_PREVIEW_ROW_COUNT ? [] : rows,
    editRow: (key, edit) =>
      setEditsByKey((edits) => ({ ...edits, [key]: { ...edits[key], ...edit } })),
    errorMessage,
    validNames: isValid ? includedRows.map(({ displayName }) => normalizeName(displayName)) : [],
  };
}
