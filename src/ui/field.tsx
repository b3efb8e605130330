import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { INPUT_STYLES } from './input-styles';
import { Text } from './text';
import { SPACING, usePalette } from './theme';
import { Touchable } from './touchable';

export interface FieldProps {
  label: string;
  /** A short note beside the label, such as where the value came from. */
  marker?: string;
  /** Highlights the field and shows this text beneath it. */
  warning?: string;
  error?: string;
}

/** Puts the label and marker above `children`, and the error or warning beneath. */
export function FieldLayout(props: PropsWithChildren<FieldProps>) {
  const { label, marker, warning, error, children } = props;
  const message = error ?? warning;
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="secondary" isStrong>
          {label}
        </Text>
        {marker !== undefined && (
          <Text variant="caption" color="inkSoft">
            {marker}
          </Text>
        )}
      </View>
      {children}
      {message !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'check'}
          isStrong
        >
          {message}
        </Text>
      )}
    </View>
  );
}

function FieldFrame(props: PropsWithChildren<FieldProps & { isFocused?: boolean }>) {
  const { isFocused, children, ...fieldProps } = props;
  const palette = usePalette();
  const restingColor = isFocused ? palette.pen : palette.outline;
  const colors = {
    backgroundColor: fieldProps.warning ? palette.highlight : palette.paper,
    borderColor: fieldProps.error ? palette.danger : restingColor,
  };
  return (
    <FieldLayout {...fieldProps}>
      <View style={[INPUT_STYLES.box, isFocused && INPUT_STYLES.focusedBox, colors]}>
        {children}
      </View>
    </FieldLayout>
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** A control inside the box, after the text. */
  accessory?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, marker, warning, error, accessory, onFocus, onBlur, ...inputProps } = props;
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} marker={marker} warning={warning} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? warning ?? marker}
        placeholderTextColor={palette.inkSoft}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          INPUT_STYLES.input,
          inputProps.multiline && styles.multiline,
          { color: palette.ink },
        ]}
      />
      {accessory}
    </FieldFrame>
  );
}

interface SelectFieldProps extends FieldProps {
  valueLabel: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({ valueLabel, onPress, ...fieldProps }: SelectFieldProps) {
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label} ${valueLabel}`}
        onPress={onPress}
        style={styles.select}
      >
        <Text style={styles.selectLabel}>{valueLabel}</Text>
        <Icon name="chevron-down" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  labelRow: {
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  multiline: { height: 96, paddingVertical: SPACING.md, verticalAlign: 'top' },
  select: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  selectLabel: { flex: 1 },
});
