import { StyleSheet, View } from 'react-native';
import { EXPORT_FORMATS, type ExportFormat } from '../../model/export-request';
import { Chip, ChipGroup } from '../../ui/chips';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const FORMAT_TEXTS: Record<ExportFormat, { label: string; description: string }> = {
  csv: { label: 'CSV', description: 'One row for each receipt, for accounting software.' },
  pdf: { label: 'PDF', description: 'A report to read or print, with totals and every image.' },
  zip: { label: 'ZIP', description: 'Every image as a file of its own, with a CSV index.' },
  xlsx: { label: 'Excel', description: 'One row for each receipt, and totals by category.' },
};

interface FormatPickerProps {
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ format, onChange }: FormatPickerProps) {
  return (
    <View style={styles.picker}>
      <ChipGroup label="Format">
        {EXPORT_FORMATS.map((choice) => (
          <Chip
            key={choice}
            label={FORMAT_TEXTS[choice].label}
            isSelected={choice === format}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="inkSoft">
        {FORMAT_TEXTS[format].description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
});
