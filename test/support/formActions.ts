import { fireEvent, screen } from '@testing-library/react-native';

import { SAVED_DURATION_MS } from '@/components/ui/FormScreen';

import { advanceTime, press } from './renderApp';

export function getField(label: string) {
  return screen.getByLabelText(label);
}

export function typeInto(label: string, text: string) {
  fireEvent.changeText(getField(label), text);
}

/** Presses Save, and waits as long as a saved form stays open. */
export async function saveForm() {
  await press('Save');
  await advanceTime(SAVED_DURATION_MS);
}
