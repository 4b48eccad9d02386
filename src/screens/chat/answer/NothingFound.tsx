import { useTranslation } from 'react-i18next';

import type { Turn } from '../../../core/chat/Turn';
import type { SearchScope } from '../../../core/search/SearchScope';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useScopeLabel } from '../useScopeLabel';
import { CitationList } from './CitationList';

interface NothingFoundProps {
  turn: Turn;
  scope: SearchScope;
  onAnswerAnyway?: () => void;
}

export function NothingFound({ turn, scope, onAnswerAnyway }: NothingFoundProps) {
  const { t } = useTranslation();
  const { label } = useScopeLabel(scope);
  return (
    <>
      <Text variant="reading">
        {scope.kind === 'all'
          ? t('chat.answer.nothingFound')
          : t('chat.answer.nothingFoundInScope', { scope: label })}
      </Text>
      {turn.closestPassages.length > 0 && (
        <Text variant="secondary" weight="semibold" color="secondaryText">
          {t('chat.answer.closestPassages')}
        </Text>
      )}
      <CitationList citations={turn.closestPassages} isNumbered={false} />
      {onAnswerAnyway && (
        <Button
          variant="soft"
          size="compact"
          label={t('chat.answer.answerAnyway')}
          onPress={onAnswerAnyway}
        />
      )}
    </>
  );
}
