import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_VOCABULARY_LENGTH } from '../../../../core/transcription/TranscriptionService';
import { Button } from '../../../../ui/Button';
import { ListRow } from '../../../../ui/ListRow';
import { Sheet } from '../../../../ui/Sheet';
import { TextField } from '../../../../ui/TextField';

export function VocabularyRow({
  vocabulary,
  onChange,
}: {
  vocabulary: string;
  onChange: (text: string) => void;
}) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const lengthText = t('workspace.transcribe.vocabularyLength', {
    length: vocabulary.length,
    limit: MAX_VOCABULARY_LENGTH,
  });
  const isBlank = vocabulary.trim() === '';

  return (
    <>
      <ListRow
        chevron
        title={t('workspace.transcribe.vocabulary')}
        subtitle={isBlank ? undefined : vocabulary}
        value={isBlank ? t('workspace.transcribe.vocabularyNone') : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={closeSheet}
        title={t('workspace.transcribe.vocabulary')}
        message={t('workspace.transcribe.vocabularyMessage')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <TextField
          autoFocus
          multiline
          autoCorrect={false}
          label={t('workspace.transcribe.vocabularyField')}
          placeholder={t('workspace.transcribe.vocabularyPlaceholder')}
          value={vocabulary}
          onChangeText={onChange}
          hint={lengthText}
          error={vocabulary.length > MAX_VOCABULARY_LENGTH ? lengthText : null}
        />
      </Sheet>
    </>
  );
}
