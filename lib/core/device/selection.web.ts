import type { TextInputProps } from 'react-native';

// react-native-web's own selectTextOnFocus selects a moment later, and can swallow the first keystrokes.
export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus: ({ target }) => (target as unknown as HTMLInputElement).select(),
};
