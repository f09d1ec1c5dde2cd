import { createSearchMatcher } from '@lanyard/domain/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

export function toOptions(entities: { id: string; name: string }[]): SelectOption[] {
  return entities.map(({ id, name }) => ({ value: id, label: name }));
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly SelectOption<Value>[];
  selectedValues: readonly Value[];
  multiple?: boolean;
  footer?: ReactNode;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MIN_SEARCHABLE_OPTION_COUNT = 8;

/** A searchable list of options in a sheet. Mount it only while it is open. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValues,
  multiple,
  footer,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const isMatch = createSearchMatcher(query);
  const matchingOptions = options.filter(({ label, description = '' }) => isMatch(`${label} ${description}`));

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={footer}
      scrollable={false}
      fullHeight={isSearchable}
    >
      {isSearchable && <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />}
      <FlatList
        data={matchingOptions}
        extraData={selectedValues}
        keyExtractor={(option) => option.value}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="textMuted" align="center" style={styles.empty}>
            {query ? t('common.noResults') : t('common.noOptions')}
          </AppText>
        }
        renderItem={({ item }) => (
          <OptionRow
            label={item.label}
            description={item.description}
            multiple={multiple}
            selected={selectedValues.includes(item.value)}
            onPress={() => onSelect(item.value)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  empty: { paddingVertical: spacing.xl },
});
