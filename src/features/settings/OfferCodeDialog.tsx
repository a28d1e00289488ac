import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';

interface FieldProps {
  initialCode: string;
  errorMessage?: string;
  onChangeCode(typedCode: string): void;
  onSubmit(): void;
}

export function OfferCodeDialog({ onClose, ...fieldProps }: FieldProps & { onClose(): void }) {
  return (
    <Dialog
      title="Redeem offer code"
      message="Type or paste your code. Google Play will open to confirm it."
      action={{ label: 'Redeem', onPress: fieldProps.onSubmit }}
      onClose={onClose}
    >
      <OfferCodeField {...fieldProps} />
    </Dialog>
  );
}

/** Holds its own text: props cross the dialog's portal one render late, which would move the cursor while typing. */
function OfferCodeField({ initialCode, errorMessage, onChangeCode, onSubmit }: FieldProps) {
  const [typedCode, setTypedCode] = useState(initialCode);

  function changeCode(text: string) {
    setTypedCode(text);
    onChangeCode(text);
  }

  return (
    <TextField
      label="Offer code"
      value={typedCode}
      errorMessage={errorMessage}
      autoCapitalize="characters"
      autoFocus
      onChangeText={changeCode}
      onSubmitEditing={onSubmit}
    />
  );
}
