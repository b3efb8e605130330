import { Image, StyleSheet, View } from 'react-native';
import type { ScannedFieldName } from '../../model/field-candidates';
import type { Frame } from '../../model/geometry';
import { FIELD_LABELS } from '../../model/receipt-form';
import type { ReceiptImage } from '../../model/receipt-image';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';
import type { Review } from '../../workflows/review/load-review';
import { useServices } from '../shared/services';

const EXCERPT_HEIGHT = 28;

/** The part of `image` inside `frame`, which is in fractions of its size. */
function PageExcerpt({ image, frame }: { image: ReceiptImage; frame: Frame }) {
  const { files } = useServices();
  if (frame.width <= 0 || frame.height <= 0) return null;
  const aspectRatio = (frame.width * image.width) / (frame.height * image.height);
  return (
    <View aria-hidden style={[styles.excerpt, { maxWidth: aspectRatio * EXCERPT_HEIGHT }]}>
      <View style={{ aspectRatio }}>
        <Image
          source={{ uri: files.getUri(image.filePath) }}
          resizeMethod="scale"
          style={{
            position: 'absolute',
            left: `${(-100 * frame.left) / frame.width}%`,
            top: `${(-100 * frame.top) / frame.height}%`,
            width: `${100 / frame.width}%`,
            height: `${100 / frame.height}%`,
          }}
        />
      </View>
    </View>
  );
}

function CaptionText({ text }: { text: string }) {
  return (
    <Text variant="caption" color="inkSoft" style={styles.text}>
      {text}
    </Text>
  );
}

interface PageCaptionProps {
  review: Review;
  activeName: ScannedFieldName | null;
}

/**
 * The whole page is too small to read, so the total's line is shown enlarged beneath it. The total
 * can then be checked without a tap.
 */
export function PageCaption({ review, activeName }: PageCaptionProps) {
  const { images, attachment, reading } = review;
  if (activeName !== null) {
    return (
      <View style={styles.caption}>
        <CaptionText text={`Tap a line above to fill ${FIELD_LABELS[activeName]}`} />
      </View>
    );
  }
  const totalSource = reading?.total?.source;
  const totalImage = totalSource && images[totalSource.pageIndex];
  return (
    <View style={styles.caption}>
      {totalImage && totalSource.frame && (
        <PageExcerpt image={totalImage} frame={totalSource.frame} />
      )}
      {attachment && attachment.pageCount > images.length && (
        <CaptionText
          text={`${images.length} of ${attachment.pageCount} pages shown. The whole PDF is kept.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignItems: 'center',
    justifyContent: 'center',
    // The same with every content, so that focusing a field does not move the form.
    minHeight: EXCERPT_HEIGHT + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  excerpt: { borderRadius: RADIUS.thumbnail, overflow: 'hidden', width: '100%' },
  text: { textAlign: 'center' },
});
