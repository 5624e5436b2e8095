import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import Move from 'lucide-react-native/icons/move';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { View } from 'react-native';

import { useWording } from '../../i18n/WordingContext';
import { useSetting } from '../../state/settings';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';

interface Props {
  /** Left out while there is no overlay to align. */
  onAlign?: () => void;
  onInfo: () => void;
  /** Stands between the two round buttons. */
  children: ReactNode;
  ref: Ref<View>;
}

/** All within a thumb's reach. */
export function Controls({ onAlign, onInfo, children, ref }: Props): ReactElement {
  const { t } = useWording();
  const [nightVisionOn, setNightVisionOn] = useSetting('nightVisionOn');
  return (
    <Column ref={ref} collapsable={false} gap="s">
      {onAlign && (
        <Row style={{ justifyContent: 'flex-end' }}>
          <Button icon={Move} label={t('ar.align')} onPress={onAlign} />
        </Row>
      )}
      <Row>
        <IconButton
          icon={Eye}
          label={t('settings.nightVision')}
          isOn={nightVisionOn}
          onPress={() => setNightVisionOn(!nightVisionOn)}
        />
        {children}
        <IconButton icon={Info} label={t('ar.info')} onPress={onInfo} />
      </Row>
    </Column>
  );
}
