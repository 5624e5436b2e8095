/** A name without its case, accents and punctuation, so that "sao paulo" finds São Paulo. */
export function searchKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘ʻ]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[\s.,|()/–-]+/g, ' ')
    .replace(/\b(saint|sankt)\b/g, 'st')
    .replace(/\bft\b/g, 'fort')
    .replace(/\bmt\b/g, 'mount')
    .trim();
}
