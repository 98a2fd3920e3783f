/**
 * The route carries only a position in this list. The router would decode a file's address twice, and a link from
 * outside must not be able to name a file.
 */
const handedOver: string[] = [];

/** Sends a PDF that another app opened with Crosscheck to the import screen. Any other link is left alone. */
export function routeIncomingLink({ path }: { path: string }): string {
  return /^(content|file):/i.test(path) ? `/import?file=${handedOver.push(path) - 1}` : path;
}

export const handedOverUri = (position: unknown): string | undefined => handedOver[Number(position)];
