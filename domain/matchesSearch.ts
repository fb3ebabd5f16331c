function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[-_.'’]/g, '')
    .toLowerCase();
}

/** Every word of the query is somewhere in the texts, whatever the case, accents or hyphens: "lh07" finds LH-07. */
export function matchesSearch(query: string, ...texts: (string | null | undefined)[]): boolean {
  const words = fold(query).match(/\S+/g);
  if (!words) return true;
  const searched = fold(texts.join(' '));
  return words.every((word) => searched.includes(word));
}
