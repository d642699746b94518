import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import {
  fontFamilies,
  maxFontScales,
  palette,
  sizes,
  spacing,
  textStyles,
} from '@/constants/theme';

export type BareTextInputProps = ComponentProps<typeof TextInput>;

/** A themed TextInput without a label or an outline. */
export function BareTextInput({ style, ...props }: BareTextInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={palette.textMuted}
      selectionColor={palette.actionTint}
      maxFontSizeMultiplier={maxFontScales.body}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
    color: palette.textPrimary,
    // The surrounding outline shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
