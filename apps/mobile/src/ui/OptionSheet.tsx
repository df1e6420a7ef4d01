import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { matchesSearch } from '../lib/text';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import type { Option } from './types';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

type Props<Value> = {
  visible: boolean;
  onClose: () => void;
  title: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A sheet with one choice of several, which closes it. A long list gets a search field. */
export function OptionSheet<Value>({
  visible,
  onClose,
  title,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function closeSheet(): void {
    onClose();
    setSearchText('');
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={closeSheet}
      title={title}
      scrollable={false}
      fullHeight={isSearchable}
    >
      {isSearchable && (
        <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search" />
      )}
      <FlatList
        data={options.filter(({ label }) => matchesSearch(label, searchText))}
        keyExtractor={(option) => JSON.stringify(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="search" title="No matches" message="Try a different spelling." />
        }
        renderItem={({ item: option }) => (
          <OptionRow
            title={option.label}
            subtitle={option.description}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              closeSheet();
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
