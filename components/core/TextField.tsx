import { type ReactElement, useState } from 'react';

import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps = FieldProps & BareTextInputProps;

export function TextField({
  label,
  hint,
  errorMessage,
  badge,
  isHighlighted,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hint, errorMessage, badge, isHighlighted, isFocused }}>
      <BareTextInput
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </FieldFrame>
  );
}
