import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import { dateText, localTime } from '../../model/words/time';
import { useServices } from '../../services/ServicesContext';
import { useAppData } from '../../state/AppDataContext';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/List';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';

const CREDITS = [
  ['orbit', 'NASA · CelesTrak · Space-Track · SatNOGS (CC BY-SA 4.0)'],
  ['content', 'NASA'],
  ['cities', 'GeoNames (CC BY 4.0)'],
  ['maps', 'Natural Earth · Mapbox · OpenStreetMap'],
  ['clouds', 'MET Norway (CC BY 4.0)'],
  ['sky', 'Astronomy Engine · Hipparcos (XHIP) · Sky Map'],
  ['compass', 'World Magnetic Model (NOAA, BGS)'],
] as const;

export function AboutScreen(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { version } = useServices().app;
  const { epochMs } = useStore(useAppData().orbit).ephemeris;
  return (
    <Page>
      <Column>
        <Text variant="heading">{t('app.name')}</Text>
        <Text color="muted">{t('about.version', { version })}</Text>
      </Column>
      <Card>
        <Text variant="strong" role="heading">
          {t('about.howTitle')}
        </Text>
        <Text color="muted">{t('about.howRule')}</Text>
        <Text color="muted">{t('about.howOrbit')}</Text>
        <Text variant="small">
          {t('about.orbitDate', {
            date: dateText(wording, localTime(epochMs, wording.phoneTimeZone), 'withYear'),
          })}
        </Text>
      </Card>
      <List>
        {CREDITS.map(([subject, sources]) => (
          <ListRow key={subject} label={t(`about.credit.${subject}`)} note={sources} />
        ))}
      </List>
      <Text variant="small" color="muted">
        {t('about.independent')}
      </Text>
    </Page>
  );
}
