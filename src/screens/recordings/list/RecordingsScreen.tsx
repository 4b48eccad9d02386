import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SettingsButton } from '../../../components/SettingsButton';
import { useRecordings } from '../../../state/queries/recordings';
import { LargeTitleHeader } from '../../../ui/LargeTitleHeader';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { spacing } from '../../../ui/tokens';
import { CaptureActions } from './CaptureActions';
import { RecordingList } from './RecordingList';
import { SearchResultList } from './SearchResultList';

export function RecordingsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const isLibraryEmpty = useRecordings().data?.length === 0;

  const header = (
    <>
      <LargeTitleHeader title={t('recordings.title')} actions={<SettingsButton />} />
      {(!isLibraryEmpty || searchText !== '') && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('recordings.search.placeholder')}
          label={t('recordings.search.placeholder')}
          style={styles.searchField}
        />
      )}
    </>
  );

  return (
    <Screen bottomInset={false} header={header} footer={query ? null : <CaptureActions />}>
      {query ? <SearchResultList query={query} onClear={() => setSearchText('')} /> : <RecordingList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.xl, marginTop: spacing.xs, marginBottom: spacing.sm },
});
