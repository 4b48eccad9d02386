import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../state/routes';
import { renderContentScrollView } from '../../ui/ContentScrollView';
import { ListRow } from '../../ui/ListRow';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { getRowPosition } from '../../ui/rowPosition';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import licences from './licences.json';

type Component = (typeof licences.components)[number];

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<Component | null>(null);

  return (
    <Screen
      list
      header={<NavigationHeader title={t('settings.licences')} onBack={() => navigation.goBack()} />}
    >
      <FlashList
        data={licences.components}
        renderScrollComponent={renderContentScrollView}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ListRow
            {...getRowPosition(index, licences.components.length)}
            chevron
            title={item.name}
            subtitle={item.licence}
            onPress={() => setSelected(item)}
          />
        )}
      />
      <Sheet
        visible={selected !== null}
        onClose={() => setSelected(null)}
        title={selected?.name ?? ''}
        message={selected?.licence}
      >
        <Text variant="secondary">{selected && licences.texts[selected.textIndex]}</Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
