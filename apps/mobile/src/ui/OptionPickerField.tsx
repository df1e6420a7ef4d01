import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { matchesSearch } from '../lib/text';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import type { FieldProps } from './Field';
import { OptionRow } from './OptionRow';
import { PickerField } from './PickerField';
import { SearchField } from './SearchField';
import type { Option } from './types';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

type Props<Value> = FieldProps & {
  value: Value;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
  placeholder?: string;
};

/** A field that opens a sheet of options. A long list gets a search field. */
export function OptionPickerField<Value>({
  value,
  options,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function closeSheet(): void {
    setIsOpen(false);
    setSearchText('');
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        onClose={closeSheet}
        title={fieldProps.label}
        scrollable={false}
        fullHeight={isSearchable}
      >
        {isSearchable && (
          <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search" />
        )}
        <FlatList
          data={options.filter(({ label }) => matchesSearch(label, searchText))}
          keyExtractor={(option) => String(option.value)}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={14}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState icon="search" title="No matches" message="Try a different spelling." />
          }
          renderItem={({ item: option }) => (
            <OptionRow
              title={option.label}
              selected={option.value === value}
              onPress={() => {
                onChange(option.value);
                closeSheet();
              }}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
