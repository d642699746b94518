import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing, tones } from '@/constants/theme';

import { Row } from './Row';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shown beside the label. */
  badge?: ReactNode;
  /** Draws attention to a value that the user should review. */
  isHighlighted?: boolean;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outline and message that every form field has. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  badge,
  isHighlighted,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const message = errorMessage ?? hint;
  const isInvalid = errorMessage !== undefined;
  return (
    <View style={styles.field}>
      <Row isSpread canWrap>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        {badge}
      </Row>
      <View
        style={[
          styles.outline,
          isHighlighted && styles.highlighted,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        {children}
      </View>
      {message !== undefined && (
        <Text
          role={isInvalid ? 'alert' : undefined}
          variant="small"
          color={isInvalid ? 'error' : 'textMuted'}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  outline: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  highlighted: { borderColor: palette.gold, backgroundColor: tones.gold.fill },
  focused: { borderColor: palette.action },
  invalid: { borderColor: palette.error },
});
