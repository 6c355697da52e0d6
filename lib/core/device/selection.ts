import type { TextInputProps } from 'react-native';

/** Props that select a field's text when it gets the focus, so that typing replaces it. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };
