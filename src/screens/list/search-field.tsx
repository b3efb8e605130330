import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../model/search-terms';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useIsLargeText, usePalette } from '../../ui/theme';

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
        styles.box,
        isFocused && styles.focusedBox,
        { backgroundColor: palette.paper, borderColor },
      ]}
    >
      <Icon name="magnify" />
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
        style={[styles.input, { color: palette.ink }]}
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
  box: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flex: 1,
    flexDirection: 'row',
    padding: 1,
    paddingLeft: SPACING.md,
  },
  focusedBox: { borderWidth: 2, padding: 0, paddingLeft: SPACING.md - 1 },
  input: {
    flex: 1,
    fontSize: 17,
    minHeight: MIN_TARGET_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingLeft: SPACING.sm,
  },
});
