import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Check from 'lucide-react-native/icons/check';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactNode } from 'react';

import { useShowDialog } from '@/src/hooks/useDialog';
import type { FormControl } from '@/src/hooks/useForm';
import { useTimeout } from '@/src/hooks/useTimeout';

import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';

/** Save reads "Saved" for this long, which also keeps a double tap from landing on the next screen's button. */
export const SAVED_DURATION_MS = 400;

interface FormScreenProps {
  form: FormControl;
  header: ReactNode;
  /** Leaves the screen. */
  onSaved: () => void;
  children: ReactNode;
}

/** A form with its Save button. Any way of leaving it with unsaved changes asks first. */
export function FormScreen({ form, header, onSaved, children }: FormScreenProps) {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const isSaved = form.status === 'saved';

  useTimeout(isSaved, SAVED_DURATION_MS, onSaved);
  usePreventRemove(form.isDirty, ({ data }) =>
    showDialog({
      icon: PencilOff,
      tone: 'warning',
      title: 'Discard changes?',
      message: 'Your changes haven’t been saved.',
      actions: [
        { label: 'Keep editing', variant: 'primary' },
        { label: 'Discard', variant: 'danger', onPress: () => navigation.dispatch(data.action) },
      ],
    }),
  );

  const saveButton = (
    <Button
      label={isSaved ? 'Saved' : 'Save'}
      icon={isSaved ? Check : undefined}
      isBusy={form.status === 'saving'}
      onPress={form.submit}
    />
  );
  return (
    <Screen header={header} footer={saveButton} isScrollable={false}>
      <FormScrollView>{children}</FormScrollView>
    </Screen>
  );
}
