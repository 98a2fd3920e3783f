/** Capitals without accents, for comparing what people type or print. */
export function fold(text: string): string {
  return !/[^\t -~]/.test(text)
    ? text.toUpperCase()
    : text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toUpperCase();
}

/** "1 duty", "3 duties". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Joins the facts that are present with a middle dot. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
