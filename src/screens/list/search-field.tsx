import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../model/search-terms';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { INPUT_STYLES } from '../../ui/input-styles';
import { SPACING, useIsLargeText, usePalette } from '../../ui/theme';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? palette.pen : palette.outline;
  return (
    <View
      style={[
        INPUT_STYLES.box,
        styles.box,
        isFocused && INPUT_STYLES.focusedBox,
        { backgroundColor: palette.paper, borderColor },
      ]}
    >
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      <TextInput
        aria-label="Search"
        placeholder={isLargeText ? 'Search' : 'Search receipts'}
        placeholderTextColor={palette.inkSoft}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={[INPUT_STYLES.input, styles.input, { color: palette.ink }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="inkSoft"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  icon: { marginLeft: SPACING.md },
  input: { paddingLeft: SPACING.sm, paddingRight: 0 },
});
