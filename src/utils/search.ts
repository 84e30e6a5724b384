function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether text contains every word of searchText, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Returns a copy in which "Green 2" precedes "Green 10". */
export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => nameCollator.compare(first.name, second.name));
}
