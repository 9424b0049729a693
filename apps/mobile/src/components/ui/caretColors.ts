import { Platform, type TextInputProps } from 'react-native';

/** Android paints the selection in the very colour that it is given, which would hide the words under it. */
export function caretColors(
  color: string,
): Pick<TextInputProps, 'selectionColor' | 'cursorColor' | 'selectionHandleColor'> {
  if (Platform.OS !== 'android') return { selectionColor: color };
  return { selectionColor: `${color}4d`, cursorColor: color, selectionHandleColor: color };
}
