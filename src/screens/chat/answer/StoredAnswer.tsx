import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';

import { isCompleteAnswer, type Turn } from '../../../core/chat/Turn';
import { Notice } from '../../../ui/Notice';
import { AnswerActions } from './AnswerActions';
import { AnswerText } from './AnswerText';
import { CitationList } from './CitationList';
import { CitationsContext } from './InlineTokens';

interface StoredAnswerProps {
  turn: Turn;
  onRetry?: () => void;
  onAskAgain?: () => void;
}

function AnswerNotice({ turn, onRetry }: StoredAnswerProps) {
  const { t } = useTranslation();
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  switch (turn.status) {
    case 'stopped':
      return <Notice tone="info" icon={CircleStop} message={t('chat.answer.stopped')} action={action} />;
    case 'interrupted':
      return <Notice tone="warning" message={t('chat.answer.interrupted')} action={action} />;
    case 'failed':
      return <Notice tone="danger" message={t('chat.answer.failed')} action={action} />;
    case 'truncated':
      return <Notice tone="neutral" message={t('chat.answer.truncated')} />;
    case 'source_too_long':
      return <Notice tone="neutral" message={t('chat.answer.sourceTooLong')} />;
    default:
      return turn.citations.length === 0 ? (
        <Notice tone="warning" message={t('chat.answer.uncited')} />
      ) : null;
  }
}

export function StoredAnswer({ turn, onRetry, onAskAgain }: StoredAnswerProps) {
  return (
    <>
      <CitationsContext value={turn.citations}>
        <AnswerText text={turn.answer} />
      </CitationsContext>
      <CitationList citations={turn.citations} isNumbered />
      <AnswerNotice turn={turn} onRetry={onRetry} />
      {turn.answer !== '' && (
        <AnswerActions turn={turn} onAskAgain={isCompleteAnswer(turn) ? onAskAgain : undefined} />
      )}
    </>
  );
}
