import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { renderContentScrollView } from './ContentScrollView';
import { Icon } from './Icon';
import { RadioRow } from './RadioRow';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { spacing } from './tokens';
import { useSheetAction } from './useSheetAction';

export type SheetOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  disabled?: boolean;
};

type OptionSheetProps<Value> = Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'message' | 'footer'> & {
  options: readonly SheetOption<Value>[];
  selectedValue?: Value | null;
  /** Runs after `onClose`, once the sheet has left the screen. */
  onSelect: (value: Value) => void;
  /** Adds a search field that filters by label and description. */
  search?: { label: string; emptyMessage: string };
};

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** A single choice. Each option has the role `radio`. */
export function OptionSheet<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  search,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');
  const { closeThenRun, runPendingAction } = useSheetAction(sheetProps.onClose);
  const searchText = normalizeSearchText(query);
  const matchingOptions = searchText
    ? options.filter(({ label, description = '' }) =>
        normalizeSearchText(`${label} ${description}`).includes(searchText),
      )
    : options;

  function handleClosed(): void {
    setQuery('');
    runPendingAction();
  }

  return (
    <Sheet {...sheetProps} scroll={false} onClosed={handleClosed}>
      {search && (
        <SearchField label={search.label} value={query} onChangeText={setQuery} style={styles.search} />
      )}
      {/* FlatList, unlike FlashList, sizes itself to its content, as a sheet requires. */}
      <FlatList
        role="radiogroup"
        aria-label={sheetProps.title}
        data={matchingOptions}
        renderScrollComponent={renderContentScrollView}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={16}
        alwaysBounceVertical={false}
        style={search && styles.searchableList}
        ListEmptyComponent={
          <Text color="secondaryText" align="center" style={styles.emptyMessage}>
            {search?.emptyMessage}
          </Text>
        }
        renderItem={({ item: { value, icon, ...rowProps } }) => {
          const isSelected = value === selectedValue;
          return (
            <RadioRow
              {...rowProps}
              isSelected={isSelected}
              leading={icon && <Icon icon={icon} color={isSelected ? 'accent' : 'secondaryText'} />}
              onPress={() => closeThenRun(() => onSelect(value))}
            />
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.xl, marginTop: spacing.xs, marginBottom: spacing.sm },
  // A constant height keeps the search field still while the results change.
  searchableList: { height: 440 },
  emptyMessage: { padding: spacing.xxxl },
});
