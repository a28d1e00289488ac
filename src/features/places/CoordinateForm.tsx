import { useRef, useState } from 'react';
import { Platform, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextField } from '@/components/TextField';
import {
  type CoordinateFields,
  editCoordinateField,
  parseCoordinateFields,
} from '@/core/places/coordinateFields';
import { type CoordinateAxis, MAX_LINK_LENGTH } from '@/core/places/coordinateParser';
import type { Place } from '@/core/places/place';

import { CoordinateConfirmation } from './CoordinateConfirmation';

/** The `numeric` keyboard has a minus key on Android but not on iOS. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function CoordinateForm({ onSelect }: { onSelect(place: Place): void }) {
  const [fields, setFields] = useState<CoordinateFields>({ latitude: '', longitude: '' });
  const [errorMessages, setErrorMessages] = useState<Partial<CoordinateFields>>({});
  const longitudeInput = useRef<TextInput>(null);

  function handleChange(axis: CoordinateAxis, text: string) {
    const editedFields = editCoordinateField(fields, axis, text);
    setFields(editedFields);
    setErrorMessages({
      latitude: editedFields.latitude === fields.latitude ? errorMessages.latitude : undefined,
      longitude: editedFields.longitude === fields.longitude ? errorMessages.longitude : undefined,
    });
  }

  function validateFields() {
    const result = parseCoordinateFields(fields);
    setErrorMessages(result.errorMessages);
    return result.observer;
  }

  function getFieldProps(axis: CoordinateAxis) {
    return {
      value: fields[axis],
      errorMessage: errorMessages[axis],
      keyboardType: SIGNED_KEYBOARD_TYPE,
      maxLength: MAX_LINK_LENGTH,
      onChangeText: (text: string) => handleChange(axis, text),
    } as const;
  }

  return (
    <>
      <AppText tone="secondary">
        Use a minus sign for south and west. You can also paste both numbers, or a maps link, into either
        field.
      </AppText>
      <TextField
        label="Latitude"
        placeholder="For example, -33.87"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => longitudeInput.current?.focus()}
        {...getFieldProps('latitude')}
      />
      <TextField
        ref={longitudeInput}
        label="Longitude"
        placeholder="For example, 151.21"
        onSubmitEditing={validateFields}
        {...getFieldProps('longitude')}
      />
      {/* An edit changes the key, which discards a lookup for the previous text. */}
      <CoordinateConfirmation
        key={JSON.stringify(fields)}
        validateInput={validateFields}
        onSelect={onSelect}
      />
    </>
  );
}
