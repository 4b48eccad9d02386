import type { SourceSummary } from './sourceQueries';

/** A PDF's text belongs to its pages, and a transcript is edited in its workspace. */
export function hasEditableBody({ kind }: Pick<SourceSummary, 'kind'>): boolean {
  return kind !== 'pdf' && kind !== 'recording';
}

export function hasSearchableBody({ textStatus }: Pick<SourceSummary, 'textStatus'>): boolean {
  return textStatus === 'exact' || textStatus === 'recognized' || textStatus === 'recognized_partly';
}
