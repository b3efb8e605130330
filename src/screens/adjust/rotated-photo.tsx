import { Image } from 'react-native';
import { rotateSize, type Size } from '../../model/geometry';

export interface RotatedPhotoProps {
  uri: string;
  /** The displayed size, after the rotation. */
  size: Size;
  quarterTurns: number;
}

export function RotatedPhoto({ uri, size, quarterTurns }: RotatedPhotoProps) {
  const unrotatedSize = rotateSize(size, quarterTurns);
  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      style={{
        ...unrotatedSize,
        position: 'absolute',
        left: (size.width - unrotatedSize.width) / 2,
        top: (size.height - unrotatedSize.height) / 2,
        transform: [{ rotate: `${quarterTurns * 90}deg` }],
      }}
    />
  );
}
