import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SPACE, usePalette } from '@/core/theme';
import { IconButton } from './Button';
import { useInputStyles } from './form/input-styles';
import { Icon } from './icons/Icon';

/** A search waits this long for the next key. */
export const SEARCH_PAUSE_MS = 80;

interface Props {
  label: string;
  text: string;
  onChange: (text: string) => void;
  onFocusChange?: (hasFocus: boolean) => void;
}

export function SearchField({ label, text, onChange, onFocusChange }: Props): ReactNode {
  const input = useInputStyles();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().placeholder}
        value={text}
        onChangeText={onChange}
        onFocus={() => onFocusChange?.(true)}
        onBlur={() => onFocusChange?.(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[input.box, input.text, styles.input, text !== '' && styles.clearable]}
      />
      <View style={styles.lens}>
        <Icon name="search" size={20} colour="secondary" />
      </View>
      {text !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
  input: { paddingLeft: 40 },
  clearable: { paddingRight: 44 },
  lens: { position: 'absolute', left: SPACE.m, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
