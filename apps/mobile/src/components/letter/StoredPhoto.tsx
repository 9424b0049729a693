import { backdropColorOf, type Photo } from '@journal/core';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { useMediaUri } from '@/hooks/useMediaUri';

import { isLong } from './photoShape';

interface StoredPhotoProps {
  decisionId: string;
  photo: Photo;
  fit: 'contain' | 'cover';
  /** Keeps every pixel, for zooming in. */
  sharp?: boolean;
  /** Drawn in its place where the file is gone or cannot be decoded. */
  missing: ReactNode;
  /** Wraps the picture once there is one. */
  children?: (picture: ReactNode) => ReactNode;
}

/** Fills its parent. Nothing is cached: a copy would outlive the seal. */
export default function StoredPhoto({
  decisionId,
  photo,
  fit,
  sharp = false,
  missing,
  children,
}: StoredPhotoProps): ReactNode {
  const uri = useMediaUri(decisionId, photo.file);
  const [brokenUri, setBrokenUri] = useState<string>();
  if (uri === null || (uri !== undefined && uri === brokenUri)) return missing;

  const picture = uri && (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      cachePolicy="none"
      contentFit={fit}
      contentPosition={fit === 'cover' && isLong(photo) ? 'top' : 'center'}
      allowDownscaling={!sharp}
      transition={180}
      onError={() => setBrokenUri(uri)}
      style={{ width: '100%', height: '100%', backgroundColor: backdropColorOf(photo) }}
    />
  );
  return children ? children(picture) : picture;
}
