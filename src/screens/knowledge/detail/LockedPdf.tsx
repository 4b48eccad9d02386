import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '../../../core/knowledge/sourceQueries';
import { useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { ScrollingEmptyState } from '../../../ui/ScrollingEmptyState';
import { PdfPasswordSheet } from '../PdfPasswordSheet';

export function LockedPdf({ source, onUnlock }: { source: Source; onUnlock: (password: string) => void }) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const unlock = useAction(async (password: string) => {
    setError(null);
    const outcome = await knowledge.unlockPdf(source.id, password);
    if (outcome.ok) onUnlock(password);
    else setError(t(`failures.${outcome.code}`));
  });

  return (
    <>
      <ScrollingEmptyState
        icon={Lock}
        tone="info"
        title={t('knowledge.password.lockedTitle')}
        message={t('knowledge.password.lockedMessage')}
        actions={
          <Button variant="soft" label={t('knowledge.password.enter')} onPress={() => setIsAsking(true)} />
        }
      />

      <PdfPasswordSheet
        visible={isAsking}
        documentName={source.title}
        error={error}
        loading={unlock.isPending}
        onSubmit={unlock.run}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
