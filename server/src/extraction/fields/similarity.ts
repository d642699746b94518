import { distance } from 'fastest-levenshtein';

import { splitWords } from '../../stops/zipTable';
import { LEGAL_SUFFIXES } from '../vocabulary/companies';

const CHARACTERS_PER_EDIT = 6;

/** Lowercase letters and digits only. */
export function compactText(text: string): string {
  return splitWords(text).join('');
}

/** Ignores case and punctuation, and tolerates the occasional misread character. */
export function isSimilarText(a: string, b: string): boolean {
  const [compactA, compactB] = [compactText(a), compactText(b)];
  const maxEditCount = Math.max(compactA.length, compactB.length) / CHARACTERS_PER_EDIT;
  return compactA !== '' && distance(compactA, compactB) <= maxEditCount;
}

export function removeLegalSuffix(name: string): string {
  return name.replace(LEGAL_SUFFIXES.atEnd, '');
}

export function isSameCompany(a: string, b: string): boolean {
  return isSimilarText(removeLegalSuffix(a), removeLegalSuffix(b)) || isSimilarText(a, b);
}
