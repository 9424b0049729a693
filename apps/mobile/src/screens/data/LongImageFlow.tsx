import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { ProgressBar } from '@/components/data';
import { Sheet } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { exportLongImage, type LongImage } from '@/stores/data/exportActions';
import { showToast } from '@/stores/toastStore';

import LongImageSheet from './LongImageSheet';

interface LongImageFlowProps {
  /** Without them, the whole journal. */
  ids?: ReadonlySet<string>;
  onClose(): void;
}

/** Lays the decisions out as pages, and then shows them. */
export default function LongImageFlow({ ids, onClose }: LongImageFlowProps): ReactNode {
  const { t } = useI18n();
  const [image, setImage] = useState<LongImage | null>(null);
  const [progress, setProgress] = useState(0);

  const fail = useEffectEvent(() => {
    showToast(t('data.export.refusals.failed'), 'problem');
    onClose();
  });
  useEffect(() => {
    exportLongImage(setProgress, ids).then((made) => (made.ok ? setImage(made.value) : fail()), fail);
  }, [ids]);

  if (image) return <LongImageSheet image={image} onClose={onClose} />;
  // A short wait shows nothing, since a sheet that is replaced at once would flicker.
  return (
    <Sheet visible={progress > 0 && progress < 1} title={t('data.export.longImage')} onClose={onClose}>
      <ProgressBar label={t('data.export.working')} share={progress} />
    </Sheet>
  );
}
