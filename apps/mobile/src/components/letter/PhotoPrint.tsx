import type { Photo } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

import { isLong } from './photoShape';
import StoredPhoto from './StoredPhoto';

const TILTS = ['-1.4deg', '1.1deg', '-0.6deg', '1.5deg'];
const LIFT = '0 1px 2px rgba(30, 20, 8, 0.2), 0 6px 14px -4px rgba(30, 20, 8, 0.3)';
/** Past this, a panorama sits whole inside a wider border. */
const WIDEST = 4;
/** The shape in which a long screenshot shows its top. */
const OPENING = 0.75;

interface PhotoPrintProps {
  decisionId: string;
  photo: Photo;
  index: number;
  label: string;
  paper: Paper;
  onPress: () => void;
}

/** A photo laid on the letter like a print. Only a long screenshot is cropped, and says so. */
export default function PhotoPrint({
  decisionId,
  photo,
  index,
  label,
  paper,
  onPress,
}: PhotoPrintProps): ReactNode {
  const { t } = useI18n();
  const long = isLong(photo);
  const aspectRatio = long ? OPENING : Math.min(photo.width / photo.height, WIDEST);

  const missing = (
    <View className="items-center gap-2 border border-dashed px-4 py-6" style={{ borderColor: paper.faded }}>
      <Icon name="image-outline" size={24} tint={paper.faded} />
      <Text variant="meta" className="text-center" style={{ color: paper.faded }}>
        {t('letterBox.paper.photoMissing')}
      </Text>
    </View>
  );

  return (
    <StoredPhoto decisionId={decisionId} photo={photo} fit={long ? 'cover' : 'contain'} missing={missing}>
      {(picture) => (
        <View className="gap-3">
          <Touchable
            aria-label={label}
            onPress={onPress}
            className="self-center rounded-[2px] bg-white p-2"
            style={{
              width: `${Math.min(100, Math.round(aspectRatio * 108))}%`,
              boxShadow: LIFT,
              transform: [{ rotate: TILTS[index % TILTS.length] ?? '0deg' }],
            }}
          >
            <View style={{ aspectRatio }}>{picture}</View>
          </Touchable>
          {long && (
            <Text variant="caption" className="text-center" style={{ color: paper.faded }}>
              {t('compose.reading.seeAll')}
            </Text>
          )}
        </View>
      )}
    </StoredPhoto>
  );
}
