import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportListItem } from '../../../core/knowledge/import/importStore';
import { useImports } from '../../../state/queries/knowledge';
import { useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { MoveSourcesSheet } from '../MoveSourcesSheet';
import { PdfPasswordSheet } from '../PdfPasswordSheet';
import { ImportRow } from './ImportRow';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;
/** In a list that is cut short, the files that need attention come first. */
const STATUS_ORDER = ['blocked', 'failed', 'queued', 'copying', 'duplicate', 'imported'];

function sortByStatus(jobs: ImportListItem[]): ImportListItem[] {
  return [...jobs].sort(
    (first, second) => STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status),
  );
}

function belongsToCategory(job: ImportListItem, categoryId: string): boolean {
  return (job.status === 'imported' ? job.sourceCategoryId : job.categoryId) === categoryId;
}

/** Returns the added sources that are still in the category that received the last file. */
function listMovableSourceIds(jobs: ImportListItem[]): string[] {
  return jobs
    .filter((job) => job.status === 'imported' && job.sourceCategoryId === jobs.at(-1)?.categoryId)
    .flatMap((job) => job.sourceId ?? []);
}

/** The progress and the result of each imported file, or of those in `categoryId`. Renders nothing for none. */
export function ImportResults({ categoryId }: { categoryId?: string }) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const allJobs = useImports().data ?? [];
  const jobs = categoryId ? allJobs.filter((job) => belongsToCategory(job, categoryId)) : allJobs;
  const [isMoving, setIsMoving] = useState(false);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [lockedJob, setLockedJob] = useState<ImportListItem | null>(null);

  const activeIds = jobs.filter((job) => !job.isFinished && job.status !== 'blocked').map(({ id }) => id);
  const importedCount = jobs.filter((job) => job.status === 'imported').length;
  const movableIds = listMovableSourceIds(jobs);
  const summary = t('knowledge.imports.finished', { importedCount, totalCount: jobs.length });
  useAnnouncement(jobs.length > 0 && activeIds.length === 0 ? summary : null);

  const cancelAll = useAction(() => knowledge.cancelImports(activeIds));
  const clear = useAction(() => knowledge.clearFinishedImports(jobs.map(({ id }) => id)));
  const submitPassword = useAction(async (password: string) => {
    if (lockedJob) await knowledge.retryImport(lockedJob.id, password);
    setLockedJob(null);
  });

  if (jobs.length === 0) return null;
  const visibleJobs = (jobs.length > INITIAL_ROW_COUNT ? sortByStatus(jobs) : jobs).slice(0, rowCount);
  const clearAction = jobs.some((job) => job.isFinished)
    ? { label: t('common.clear'), onPress: clear.run }
    : undefined;

  return (
    <View>
      {activeIds.length > 0 ? (
        <SectionHeader
          title={t('knowledge.imports.running', { count: activeIds.length })}
          action={{ label: t('knowledge.imports.cancelAll'), onPress: cancelAll.run }}
        />
      ) : (
        <SectionHeader title={summary} action={clearAction} />
      )}
      <ListGroup>
        {visibleJobs.map((job) => (
          <ImportRow key={job.id} job={job} onEnterPassword={() => setLockedJob(job)} />
        ))}
        {jobs.length > rowCount && (
          <ListRow
            title={t('knowledge.imports.showMore', { count: jobs.length - rowCount })}
            titleColor="accent"
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
        {movableIds.length > 0 && activeIds.length === 0 && (
          <ListRow
            title={t('knowledge.imports.moveImported', { count: movableIds.length })}
            titleColor="accent"
            onPress={() => setIsMoving(true)}
          />
        )}
      </ListGroup>
      <MoveSourcesSheet visible={isMoving} sourceIds={movableIds} onClose={() => setIsMoving(false)} />
      <PdfPasswordSheet
        visible={lockedJob !== null}
        documentName={lockedJob?.fileName ?? ''}
        error={null}
        loading={submitPassword.isPending}
        onSubmit={submitPassword.run}
        onClose={() => setLockedJob(null)}
      />
    </View>
  );
}
