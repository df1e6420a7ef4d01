import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../theme';
import { HeaderIconButton } from './HeaderIconButton';
import { Icon } from './Icon';
import { TextField } from './TextField';

type Props = { value: string; onChangeText: (text: string) => void; placeholder: string };

export function SearchField({ value, onChangeText, placeholder }: Props): ReactNode {
  return (
    <TextField
      label={placeholder}
      hideLabel
      role="searchbox"
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <View style={{ marginRight: -spacing.md }}>
            <HeaderIconButton
              icon="close-circle"
              label="Clear search"
              color="textMuted"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
