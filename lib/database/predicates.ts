/** Reusable WHERE conditions. `column` is a reference such as `mappings.id`, never user input. */

import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

/** `column IN (...)` as a single parameter, so the list can exceed the parameter limit. */
export function isInList(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * Scopes a query that has a more selective condition, such as a list of ids. The unary plus stops
 * the planner, which has no statistics, from scanning the whole project through its index.
 */
export function belongsToProject(table: string, projectId: string): RawBuilder<SqlBool> {
  return sql`+${sql.ref(`${table}.projectId`)} = ${projectId}`;
}

function createGlobClass(character: string): string {
  const upperCase = character.toUpperCase();
  if (upperCase !== character && upperCase.length === character.length) {
    return `[${character}${upperCase}]`;
  }
  return '*?['.includes(character) ? `[${character}]` : character;
}

/** Matches a case-folded `word` as a substring of `text`, ignoring case. */
export function containsWord(text: Expression<unknown>, word: string): RawBuilder<SqlBool> {
  const isAscii = /^[ -~]*$/.test(word);
  if (isAscii) return sql`${text} LIKE ${`%${word.replace(/[\\%_]/g, '\\$&')}%`} ESCAPE '\\'`;
  // LIKE folds only ASCII letters, so the pattern lists both cases of each letter.
  return sql`${text} GLOB ${`*${Array.from(word, createGlobClass).join('')}*`}`;
}

/** Matches rows in which each of `words`, from `splitSearchWords`, occurs in one of `columns`. */
export function containsAllWords(
  columns: readonly string[],
  words: readonly string[],
): RawBuilder<SqlBool> {
  if (words.length === 0) return sql`TRUE`;
  const text = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  return sql`(${sql.join(
    words.map((word) => containsWord(text, word)),
    sql` AND `,
  )})`;
}
