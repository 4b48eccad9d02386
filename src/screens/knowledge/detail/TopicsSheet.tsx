import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_TOPIC_LENGTH } from '../../../core/knowledge/limits';
import type { Source } from '../../../core/knowledge/sourceQueries';
import { useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { spacing } from '../../../ui/tokens';

interface TopicsSheetProps {
  source: Source;
  visible: boolean;
  onClose: () => void;
}

export function TopicsSheet({ source, visible, onClose }: TopicsSheetProps) {
  const { t } = useTranslation();
  const { knowledge } = useServices();
  const [editedTopics, setEditedTopics] = useState<string[] | null>(null);
  const [input, setInput] = useState('');
  const [error, setError] = useState<string | null>(null);
  const topics = editedTopics ?? source.topics;
  const isChanged = editedTopics !== null || input !== '';

  function addTopic(): void {
    if (input.trim() !== '') setEditedTopics([...new Set([...topics, input.trim()])]);
    setInput('');
  }

  function resetForm(): void {
    setEditedTopics(null);
    setInput('');
    setError(null);
  }

  const save = useAction(async () => {
    const outcome = await knowledge.setTopics(source.id, [...topics, input]);
    if (outcome.ok) onClose();
    else setError(t(`failures.${outcome.code}`));
  });

  return (
    <Sheet
      visible={visible}
      title={t('knowledge.topics.title')}
      message={t('knowledge.topics.explanation')}
      dismissible={!isChanged}
      onClose={onClose}
      onClosed={resetForm}
    >
      <View style={styles.chips}>
        {topics.map((label) => (
          <Chip
            key={label}
            label={label}
            trailingIcon={X}
            aria-label={t('knowledge.topics.remove', { label })}
            onPress={() => setEditedTopics(topics.filter((topic) => topic !== label))}
          />
        ))}
      </View>
      <TextField
        label={t('knowledge.topics.add')}
        value={input}
        error={error}
        maxLength={MAX_TOPIC_LENGTH}
        submitBehavior="submit"
        onChangeText={setInput}
        onSubmitEditing={addTopic}
      />
      <View style={styles.buttons}>
        <Button variant="neutral" label={t('common.cancel')} onPress={onClose} style={styles.button} />
        <Button
          label={t('common.save')}
          disabled={!isChanged}
          loading={save.isPending}
          onPress={save.run}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
