import type { MappingState } from '@/types/entities';

import { normalizePortLabel, removePortWord } from './portLabels';
import { splitSearchWords } from './text';

/** `undecided` is a port in use that is neither mapped nor excluded; `excluded` is Not moving. */
export type MappingStateFilter = MappingState | 'undecided' | 'excluded';

export interface MappingFilter {
  state: MappingStateFilter | null;
  /** Matches the device of the source, of the destination or of a hop. */
  deviceId: string | null;
  searchText: string;
}

export const EMPTY_MAPPING_FILTER: MappingFilter = { state: null, deviceId: null, searchText: '' };

/** One word of a search, with the other forms in which it can match. */
export interface SearchTerm {
  word: string;
  /** The normalized port label, if the word has a digit. */
  portKey: string | null;
  /** The hexadecimal digits, if the word can be part of a MAC address. */
  macDigits: string | null;
}

export interface MappingSearch {
  /** A mapping matches if it matches every term. */
  terms: SearchTerm[];
  /** It also matches if the words together are a port or a MAC address: `Gig 1/0/5`. */
  joinedTerm: SearchTerm | null;
}

// Shorter runs, such as a VLAN or a desk number, would match unrelated addresses.
const MAC_FRAGMENT = /^[\da-f]{4,12}$/;
const MAC_SEPARATORS = /[:.-]/g;
/** Rows show a panel port as "PP-A #7", and its stored label is "7". */
const NUMBER_SIGN_PREFIX = /^#(?=.)/;

function createSearchTerm(word: string): SearchTerm {
  const digits = word.replace(MAC_SEPARATORS, '');
  return {
    word,
    portKey: /\d/.test(word) ? normalizePortLabel(word) : null,
    macDigits: MAC_FRAGMENT.test(digits) ? digits : null,
  };
}

export function parseMappingSearch(searchText: string): MappingSearch {
  const words = splitSearchWords(removePortWord(searchText)).map((word) =>
    word.replace(NUMBER_SIGN_PREFIX, ''),
  );
  return {
    terms: words.map(createSearchTerm),
    joinedTerm: words.length > 1 ? createSearchTerm(words.join('')) : null,
  };
}
