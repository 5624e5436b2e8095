import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import { useServices } from '../../services/ServicesContext';
import { useAppData } from '../../state/AppDataContext';
import { clearAllData } from '../../sync/clearAllData';
import { setPrecision } from '../../sync/devicePlace';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { LabelledChips } from '../../ui/Chips';
import { List, SwitchRow } from '../../ui/List';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { useConfirmLoss } from '../../ui/useConfirmLoss';

export function PrivacyScreen({ onCleared }: { onCleared: () => void }): ReactElement {
  const { t } = useWording();
  const data = useAppData();
  const services = useServices();
  const confirmLoss = useConfirmLoss();
  const chosen = useStore(data.settings);

  function askToRetry(): Promise<boolean> {
    return confirmLoss(t('trouble.title'), t('privacy.clearFailed'), t('common.retry'));
  }

  async function clear(): Promise<void> {
    if (!(await confirmLoss(t('privacy.clearTitle'), t('privacy.clearText'), t('privacy.clear'))))
      return;

    let isCleared = await clearAllData(data, services);
    while (!isCleared && (await askToRetry())) isCleared = await clearAllData(data, services);
    onCleared();
  }

  return (
    <Page>
      <Text color="muted">{t('privacy.summary')}</Text>
      <Card gap="xs">
        <LabelledChips
          label={t('privacy.precision')}
          options={['exact', 'rounded'] as const}
          labelOf={(option) => t(`privacy.${option}`)}
          selected={chosen.precision}
          onSelect={(precision) => setPrecision(data, precision)}
        />
        <Text variant="small" color="muted">
          {t('privacy.precisionText')}
        </Text>
      </Card>
      <List>
        <SwitchRow
          label={t('privacy.clouds')}
          note={t('privacy.cloudsText')}
          isOn={chosen.cloudsOn}
          onChange={(cloudsOn) => data.settings.setState({ cloudsOn })}
        />
        <SwitchRow
          label={t('privacy.diagnostics')}
          note={t('privacy.diagnosticsText')}
          isOn={chosen.diagnosticsOn}
          onChange={(diagnosticsOn) => data.settings.setState({ diagnosticsOn })}
        />
      </List>
      <Text variant="small" color="muted">
        {t('privacy.others')}
      </Text>
      <Text variant="small" color="muted">
        {t('privacy.token')}
      </Text>
      <Button kind="danger" icon={Trash} label={t('privacy.clear')} onPress={clear} />
    </Page>
  );
}
