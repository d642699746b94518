import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT = {
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;

export const PERSON_NAME_INPUT = {
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const satisfies TextInputProps;

export const ONE_TIME_CODE_INPUT = {
  keyboardType: 'number-pad',
  autoComplete: 'one-time-code',
} as const satisfies TextInputProps;

export const AMOUNT_INPUT = {
  keyboardType: 'decimal-pad',
  placeholder: '$0.00',
} as const satisfies TextInputProps;

/** For invite codes, reference numbers and truck numbers. */
export const IDENTIFIER_INPUT = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const satisfies TextInputProps;
