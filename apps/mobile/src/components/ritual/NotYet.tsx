import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Envelope } from '@/components/envelope';
import { useScheme } from '@/theme';
import type { Skin } from '@/theme/skins';

import RitualStage from './RitualStage';
import StageHeading from './StageHeading';

interface NotYetProps {
  skin: Skin;
  heading: string;
  detail: string;
  accessory?: ReactNode;
  onClose(): void;
}

/** The envelope before its day, with nothing to press. */
export default function NotYet({ skin, heading, detail, accessory, onClose }: NotYetProps): ReactNode {
  const stage = skin.stage[useScheme()];
  return (
    <RitualStage stage={stage} onClose={onClose} accessory={accessory}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{
          flexGrow: 1,
          alignItems: 'center',
          justifyContent: 'center',
          gap: 40,
          paddingBottom: 96,
        }}
      >
        <StageHeading stage={stage} heading={heading} detail={detail} />
        <Envelope skin={skin} width={272} />
      </ScrollView>
    </RitualStage>
  );
}
