import { Image, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { RADIUS, usePalette } from './theme';

/** Shows a placeholder when `uri` is null. */
export function Thumbnail({ uri }: { uri: string | null }) {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: palette.desk, borderColor: palette.rule }]}
    >
      {uri === null ? (
        <Icon name="receipt-text-outline" size={20} />
      ) : (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: RADIUS.thumbnail,
    borderWidth: StyleSheet.hairlineWidth,
    height: 52,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 40,
  },
});
