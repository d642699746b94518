import type { Coordinates } from '@dockmile/domain/geometry';
import { parsePastedLocation } from '@dockmile/domain/pastedLocation';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/core/Button';
import { FormSheet } from '@/components/core/FormSheet';
import { FormTextField } from '@/components/core/FormTextField';

interface PasteLocationSheetProps {
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
}

const ERROR_MESSAGES = {
  short_link: "A short link doesn't hold the location. Open it, then copy the coordinates.",
  unrecognized: 'No location found in this text. Coordinates look like 39.7842, -104.9317.',
};

export function PasteLocationSheet({ onConfirm, onClose }: PasteLocationSheetProps): ReactElement {
  const form = useForm({ defaultValues: { text: '' } });
  const submitForm = form.handleSubmit(({ text }) => {
    const location = parsePastedLocation(text);
    if (location.type === 'coordinates') onConfirm(location.coordinates);
    else form.setError('text', { message: ERROR_MESSAGES[location.type] });
  });

  return (
    <FormSheet
      title="Paste a location"
      footer={<Button label="Use this location" onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label="Maps link or coordinates"
        hint="In Google Maps or Apple Maps, touch and hold the dock, then copy its coordinates."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
