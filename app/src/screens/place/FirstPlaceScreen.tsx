import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState, type ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import type { PlaceDetails } from '../../model/places/place';
import { EMPTY_DRAFT } from '../../model/places/placeForm';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppData } from '../../state/AppDataContext';
import { addPlace } from '../../state/places';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { FormPage } from './FormPage';
import { PlaceForm } from './PlaceForm';

export function FirstPlaceScreen({ route }: ScreenProps<'FirstPlace'>): ReactElement {
  const { t } = useWording();
  const data = useAppData();
  const { clock } = useServices();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const { reason } = route.params;

  function finish(): void {
    data.settings.setState({ welcomeDone: true });
  }

  function save(details: PlaceDetails): void {
    addPlace(data, details, clock.nowMs());
    finish();
  }

  return (
    <FormPage>
      {reason && <Notice icon={LocateOff} text={t(`locations.${reason}`)} />}
      <PlaceForm draft={draft} onChange={setDraft} onSave={save} />
      <Button kind="plain" label={t('common.notNow')} onPress={finish} />
    </FormPage>
  );
}
