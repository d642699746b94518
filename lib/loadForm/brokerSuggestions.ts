import type { BrokerSuggestion } from '@dockmile/domain/load';

const MAX_SUGGESTION_COUNT = 3;

/** Returns the `candidates` that would complete what is typed, in their given order. */
export function selectBrokerSuggestions(
  candidates: BrokerSuggestion[],
  typed: BrokerSuggestion,
): BrokerSuggestion[] {
  const searchText = typed.name.trim().toLowerCase();
  if (searchText === '') return [];

  const matchesByName = new Map<string, BrokerSuggestion>();
  for (const candidate of candidates) {
    const name = candidate.name.toLowerCase();
    if (name.includes(searchText) && !matchesByName.get(name)?.email) {
      matchesByName.set(name, candidate);
    }
  }
  const exactMatch = matchesByName.get(searchText);
  if (!exactMatch) return [...matchesByName.values()].slice(0, MAX_SUGGESTION_COUNT);
  return exactMatch.email && !typed.email ? [exactMatch] : [];
}
