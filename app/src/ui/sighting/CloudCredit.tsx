import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { useServices } from '../../services/ServicesContext';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

export function CloudCredit(): ReactElement {
  const { systemUi } = useServices();
  return (
    <Touchable role="link" onPress={() => void systemUi.openUrl(LICENCE_URL)}>
      <Text variant="caption" color="muted" centered>
        {useWording().t('clouds.credit')}
      </Text>
    </Touchable>
  );
}
