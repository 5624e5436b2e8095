import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useWording } from '../../i18n/WordingContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import type { Aim } from './useAim';

export function AlignPanel({ aim, onDone }: { aim: Aim; onDone: () => void }): ReactElement {
  const { t } = useWording();
  return (
    <Card style={{ backgroundColor: usePalette().glass }}>
      <ScrollView style={{ maxHeight: 150 }}>
        <Column gap="xs">
          <Text variant="strong">{t('ar.alignText')}</Text>
          <Text variant="small" color="muted">
            {t('ar.calibrateText')}
          </Text>
        </Column>
      </ScrollView>
      <Row wrap style={{ justifyContent: 'flex-end' }}>
        <Button label={t('common.reset')} onPress={() => aim.alignmentDeg.set(0)} />
        <Button kind="primary" label={t('common.done')} onPress={onDone} />
      </Row>
    </Card>
  );
}
