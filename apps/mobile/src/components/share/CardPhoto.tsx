import { backdropColorOf, type Photo } from '@journal/core';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useMediaUri } from '@/hooks/useMediaUri';

const TALLEST = 0.8;
const WIDEST = 2;

interface CardPhotoProps {
  decisionId: string;
  photo: Photo;
  label: string;
  columns: number;
  /** Keeps the photo's own shape, where a card would crop a very tall or wide one. */
  whole?: boolean;
  /** It is drawn, or it never will be. A card captured before then would have a hole. */
  onSettled(file: string): void;
}

/** A missing photo is left off the card. */
export default function CardPhoto({
  decisionId,
  photo,
  label,
  columns,
  whole = false,
  onSettled,
}: CardPhotoProps): ReactNode {
  const uri = useMediaUri(decisionId, photo.file);
  const [broken, setBroken] = useState(false);
  const missing = uri === null || broken;
  const giveUp = useEffectEvent(() => onSettled(photo.file));
  useEffect(() => {
    if (missing) giveUp();
  }, [missing]);
  if (missing) return null;

  const shape = photo.width / photo.height;
  const aspectRatio = whole ? shape : columns > 1 ? 1 : Math.min(WIDEST, Math.max(TALLEST, shape));
  return (
    <View style={{ width: `${Math.floor(10_000 / columns) / 100}%`, padding: 2 }}>
      <View style={{ aspectRatio }}>
        {uri && (
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            cachePolicy="none"
            contentFit="cover"
            loading="eager"
            onDisplay={() => onSettled(photo.file)}
            onError={() => setBroken(true)}
            style={{ width: '100%', height: '100%', backgroundColor: backdropColorOf(photo) }}
          />
        )}
      </View>
    </View>
  );
}
