const BUILDING_LINK = /^(?:burjlens:\/\/|https?:\/\/[^/]+\/)b\/([^/?#]+)/;

/** Returns the id in `https://<host>/b/{id}` or `burjlens://b/{id}`, or null for any other URL. */
export function parseBuildingLink(url: string): string | null {
  return BUILDING_LINK.exec(url)?.[1] ?? null;
}
