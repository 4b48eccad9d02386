export type SearchScope =
  { kind: 'all' } | { kind: 'category'; categoryId: string } | { kind: 'source'; sourceId: string };
