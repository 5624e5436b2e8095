import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useWording } from '../../i18n/WordingContext';
import { cityTable } from '../../model/places/cityTable';
import { splitPair, type Axis } from '../../model/places/coordinates';
import { MAX_NAME_LENGTH, type PlaceDetails } from '../../model/places/place';
import {
  checkDraft,
  draftOf,
  readDraft,
  type DraftFaults,
  type PlaceDraft,
} from '../../model/places/placeForm';
import { hemisphereLetters } from '../../model/words/directions';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Column, Row } from '../../ui/layout';
import { CitySearch } from './CitySearch';
import { MapPicker } from './MapPicker';

interface Props {
  draft: PlaceDraft;
  onChange: (draft: PlaceDraft) => void;
  onSave: (details: PlaceDetails) => void;
}

/** These are the keypads with a minus. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function PlaceForm({ draft, onChange, onSave }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { feedback } = useServices();
  const letters = hemisphereLetters(wording);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const faults: DraftFaults = hasTriedSaving ? checkDraft(draft, letters).faults : {};

  function save(): void {
    setHasTriedSaving(true);
    const { details } = readDraft(draft, letters);
    if (details) onSave(details);
    else feedback.announce(t('place.notSaved'));
  }

  /** A name such as "Cabin" stays, and a city's name gives way. */
  function pick(picked: PlaceDraft): void {
    const hasOwnName = draft.name !== '' && !cityTable().name.includes(draft.name);
    onChange(hasOwnName ? { ...picked, name: draft.name } : picked);
    setIsMapOpen(false);
    Keyboard.dismiss();
  }

  function typeCoordinate(axis: Axis, text: string): void {
    const wasPasted = Math.abs(text.length - draft[axis].length) > 1;
    const pair = wasPasted ? splitPair(text, letters) : null;
    onChange({ ...draft, ...(pair ?? { [axis]: text }), timeZone: null });
  }

  return (
    <Column gap="l">
      <CitySearch onPick={(city) => pick(draftOf(city))} />
      <Button icon={MapIcon} label={t('place.pickOnMap')} onPress={() => setIsMapOpen(true)} />
      {isMapOpen && (
        <MapPicker
          near={checkDraft(draft, letters).place}
          onPick={pick}
          onClose={() => setIsMapOpen(false)}
        />
      )}
      <Field
        label={t('place.name')}
        value={draft.name}
        onChangeText={(name) => onChange({ ...draft, name })}
        autoCapitalize="words"
        error={faults.name && t(`place.nameFault.${faults.name}`, { max: MAX_NAME_LENGTH })}
      />
      <Row gap="m" style={{ alignItems: 'flex-start' }}>
        {(['lat', 'lon'] as const).map((axis) => (
          <Column key={axis} fill>
            <Field
              label={t(`place.${axis}`)}
              value={draft[axis]}
              onChangeText={(text) => typeCoordinate(axis, text)}
              keyboardType={SIGNED_KEYPAD}
              error={faults[axis] && t(`place.fault.${axis}.${faults[axis]}`)}
            />
          </Column>
        ))}
      </Row>
      <Button kind="primary" label={t('place.save')} onPress={save} />
    </Column>
  );
}
