import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { TranscriptStatus } from '../../../../core/database/tables/recordings';
import { announce } from '../../../../ui/announce';

/** Tells a screen reader when a running transcription finishes. */
export function useCompletionAnnouncement(status: TranscriptStatus): void {
  const { t } = useTranslation();
  const previousStatusRef = useRef(status);

  useEffect(() => {
    if (previousStatusRef.current === 'running' && status === 'done') announce(t('workspace.job.finished'));
    previousStatusRef.current = status;
  }, [status, t]);
}
