import { usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import type { Place, PlaceDetails } from '../../model/places/place';
import { draftOf, EMPTY_DRAFT } from '../../model/places/placeForm';
import { findPlace } from '../../model/places/placeList';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppData } from '../../state/AppDataContext';
import { addPlace, savePlace } from '../../state/places';
import { deletePlace } from '../../sync/devicePlace';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useConfirmLoss } from '../../ui/useConfirmLoss';
import { FormPage } from './FormPage';
import { PlaceForm } from './PlaceForm';

export function PlaceScreen({ navigation, route }: ScreenProps<'Place'>): ReactElement {
  const { t } = useWording();
  const data = useAppData();
  const services = useServices();
  const confirmLoss = useConfirmLoss();

  const [edited] = useState(() => findPlace(data.places.getState().places, route.params.placeId));
  const [untouched] = useState(edited ? draftOf(edited) : EMPTY_DRAFT);
  const [draft, setDraft] = useState(untouched);
  const [outcome, setOutcome] = useState<'done' | 'cannotDelete' | null>(null);

  usePreventRemove(draft !== untouched && outcome !== 'done', ({ data: leaving }) => {
    void confirmLoss(t('place.discardTitle'), t('place.discardText'), t('place.discard')).then(
      (agreed) => {
        if (agreed) navigation.dispatch(leaving.action);
      },
    );
  });

  // Leaving waits for a render, in which the guard above is lifted.
  useEffect(() => {
    if (outcome === 'done') navigation.goBack();
  }, [navigation, outcome]);

  function save(details: PlaceDetails): void {
    if (edited) savePlace(data, { ...edited, ...details });
    else addPlace(data, details, services.clock.nowMs());
    setOutcome('done');
  }

  async function remove({ id, name }: Place): Promise<void> {
    if (
      !(await confirmLoss(
        t('place.deleteTitle', { place: name }),
        t('place.deleteText'),
        t('place.delete'),
      ))
    )
      return;
    const wasDeleted = await deletePlace(data, services, id);
    if (!wasDeleted) services.feedback.announce(t('place.cannotDeleteLast'));
    setOutcome(wasDeleted ? 'done' : 'cannotDelete');
  }

  return (
    <FormPage>
      <PlaceForm draft={draft} onChange={setDraft} onSave={save} />
      {edited && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('place.delete')}
          onPress={() => remove(edited)}
        />
      )}
      {outcome === 'cannotDelete' && (
        <Text variant="small" color="danger" role="alert">
          {t('place.cannotDeleteLast')}
        </Text>
      )}
    </FormPage>
  );
}
