import { useEffect, useImperativeHandle, useRef } from 'react';
import { TextInput } from 'react-native';
import type { Input } from '../form/input-context';

/** The library's own input throws on blur in a browser, where the page makes room for a keyboard. */
export const SheetInput: Input = ({ autoFocus, ref, ...rest }) => {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  useEffect(() => {
    // The sheet starts below the screen, and a plain focus would scroll the page down to it.
    if (autoFocus) (input.current as HTMLElement | null)?.focus({ preventScroll: true });
  }, [autoFocus]);
  return <TextInput {...rest} ref={input} />;
};
