import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '@/constants/theme';

import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, placeholder, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Icon name="search" color="textMuted" />
      <BareTextInput
        aria-label="Search"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={120}
        style={styles.input}
        {...{ value, placeholder, onChangeText }}
      />
      {value !== '' && (
        <IconButton
          isPlain
          icon="close"
          color="textMuted"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.control,
  },
  input: { paddingHorizontal: spacing.sm },
});
