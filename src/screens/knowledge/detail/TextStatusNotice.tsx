import { useAtomValue } from 'jotai';
import Link from 'lucide-react-native/icons/link';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';

import type { Source } from '../../../core/knowledge/sourceQueries';
import { useAppNavigation } from '../../../state/routes';
import { useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { Notice } from '../../../ui/Notice';

interface TextStatusNoticeProps {
  source: Source;
  onEditText: () => void;
}

function RecognitionPendingNotice({ onEditText }: Pick<TextStatusNoticeProps, 'onEditText'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { models } = useServices();
  const isModelReady = useAtomValue(models.readySetsAtom).includes('imageText');

  if (isModelReady) return <Notice icon={ScanText} message={t('knowledge.notices.recognizing')} />;
  if (!models.isSetSupported('imageText')) {
    const action = { label: t('knowledge.detail.typeText'), onPress: onEditText };
    return <Notice icon={ScanText} message={t('knowledge.notices.imageModelUnsupported')} action={action} />;
  }
  const action = {
    label: t('knowledge.notices.setUpImageModel'),
    onPress: () => navigation.navigate('ModelSetup', { requiredSet: 'imageText' }),
  };
  return <Notice icon={ScanText} message={t('knowledge.notices.needsImageModel')} action={action} />;
}

/** Says why a source's text is missing, incomplete, unreliable or not yet searchable. */
export function TextStatusNotice({ source, onEditText }: TextStatusNoticeProps) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const retry = useAction(() => knowledge.retryImageText(source.id));

  switch (source.textStatus) {
    case 'recognition_pending':
      return <RecognitionPendingNotice onEditText={onEditText} />;
    case 'recognized':
    case 'recognized_partly':
      return (
        <Notice
          tone="warning"
          icon={ScanText}
          message={t(
            `knowledge.notices.${source.textStatus === 'recognized' ? 'recognized' : 'recognizedPartly'}`,
          )}
        />
      );
    case 'recognition_failed':
      return (
        <Notice
          tone="danger"
          message={t('knowledge.notices.recognitionFailed')}
          action={{ label: t('common.retry'), onPress: retry.run }}
        />
      );
    case 'link_only':
      return (
        <Notice
          icon={Link}
          message={t('knowledge.notices.linkOnly')}
          action={{ label: t('knowledge.notices.pasteArticle'), onPress: onEditText }}
        />
      );
    case 'none':
      if (source.kind !== 'pdf' && source.kind !== 'image') return null;
      return (
        <Notice
          tone="warning"
          title={t('knowledge.notices.noTextTitle')}
          message={t(`knowledge.notices.${source.kind === 'pdf' ? 'noPdfText' : 'noImageText'}`)}
          action={
            source.kind === 'image'
              ? { label: t('knowledge.detail.typeText'), onPress: onEditText }
              : undefined
          }
        />
      );
    case 'exact':
      return source.indexStatus === 'pending' ? <Notice message={t('knowledge.notices.indexing')} /> : null;
  }
}
