const MAX_RECENT_QUERY_COUNT = 6;

/** Puts `query` first, and drops the earlier queries that it repeats or completes. */
export function addRecentQuery(recentQueries: string[], query: string): string[] {
  const otherQueries = recentQueries.filter(recent => !query.toLowerCase().startsWith(recent.toLowerCase()));
  return [query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
}
