/** Counts as the server does. `String.length` counts UTF-16 units, two for most emoji. */
export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

/** The first letters of the first and the last word. A name without letters or digits gives its first symbol. */
export function getInitials(name: string): string[] {
    const [first, ...others] = name
        .normalize()
        .split(/[\s._]+/)
        .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
    const initials = first ? [first, ...others.slice(-1)] : Array.from(name.trim()).slice(0, 1);
    return initials.map(initial => initial.toUpperCase());
}

/** A comparison key without case, accents, spaces and punctuation. */
export function normalizeText(text: string | null): string {
    const lowerCaseText = (text ?? '').normalize('NFKD').toLowerCase().replace(/ß/g, 'ss');
    return lowerCaseText.replace(/[^\p{L}\p{N}]/gu, '') || lowerCaseText;
}
