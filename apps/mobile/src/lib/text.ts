/** Counts as the server does: an emoji outside the BMP is 1, although its `length` is 2. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

/** Returns the first code point of the first and last words of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name.normalize('NFC'));
  return [firstWord, otherWords.at(-1)]
    .map((word) => Array.from(word ?? '')[0] ?? '')
    .join('')
    .toUpperCase();
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return splitWords(normalizeForSearch(query)).every((word) => normalizedText.includes(word));
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
