import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { FormResult } from '@/src/domain/typedInput';

export interface FieldProps {
  value: string;
  error: string | undefined;
  /** Changes to a new positive number each time that this field is the first to block a save. */
  blockedSaveId: number;
  /** Called on each keystroke. */
  onChangeText: (text: string) => void;
  /** Called with a finished value: the field lost focus, or a button set it. */
  onCommit: (text: string) => void;
}

export interface FormControl {
  status: 'editing' | 'saving' | 'saved';
  isDirty: boolean;
  submit: () => void;
}

type KeysOfType<Values, Type> = {
  [Name in keyof Values]: Values[Name] extends Type ? Name : never;
}[keyof Values];

export interface Form<Values, Data> extends FormControl {
  values: Values;
  /** Null while a field is invalid. */
  data: Data | null;
  setValues: (changes: Partial<Values>) => void;
  getFieldProps: (name: KeysOfType<Values, string>) => FieldProps;
  getToggleProps: (name: KeysOfType<Values, boolean>) => { isOn: boolean; onChange: (isOn: boolean) => void };
}

interface FormOptions<Values, Data> {
  /** Read on the first render only. */
  initialValues: Values;
  parseValues: (values: Values) => FormResult<Values, Data>;
  /** Resolves to false, after telling the rider, when `data` was not stored. */
  saveData: (data: Data) => Promise<boolean>;
}

/** The state of a form that is saved once. */
export function useForm<Values extends object, Data>(options: FormOptions<Values, Data>): Form<Values, Data> {
  const [initialValues] = useState(options.initialValues);
  const [values, setAllValues] = useState(initialValues);
  const [status, setStatus] = useState<FormControl['status']>('editing');
  const [typingName, setTypingName] = useState<keyof Values | null>(null);
  const [blockedSave, setBlockedSave] = useState<{ id: number; name: string | undefined } | null>(null);
  // A second tap can arrive before the render that disables Save.
  const isSubmitted = useRef(false);
  const { data, errors } = options.parseValues(values);

  function setValues(changes: Partial<Values>) {
    if (status === 'editing') setAllValues((current) => ({ ...current, ...changes }));
  }

  function setValue(name: keyof Values, value: string | boolean) {
    setValues({ [name]: value } as Partial<Values>);
  }

  async function saveValues() {
    if (isSubmitted.current) return;
    setTypingName(null);
    if (data === null) {
      setBlockedSave({ id: (blockedSave?.id ?? 0) + 1, name: Object.keys(errors)[0] });
      return;
    }
    isSubmitted.current = true;
    setStatus('saving');
    const isSaved = await options.saveData(data);
    isSubmitted.current = isSaved;
    setStatus(isSaved ? 'saved' : 'editing');
  }

  /** Half-typed text, and a field that starts empty, are not errors until the rider moves on or saves. */
  function isErrorDeferred(name: keyof Values): boolean {
    return name === typingName || (blockedSave === null && values[name] === '' && initialValues[name] === '');
  }

  return {
    values,
    data,
    status,
    isDirty: status !== 'saved' && !shallow(values, initialValues),
    setValues,
    submit: () => void saveValues(),

    getFieldProps: (name) => ({
      value: values[name] as string,
      error: isErrorDeferred(name) ? undefined : errors[name],
      blockedSaveId: blockedSave?.name === name ? blockedSave.id : 0,
      onChangeText(text) {
        setTypingName(name);
        setValue(name, text);
      },
      onCommit(text) {
        setTypingName(null);
        setValue(name, text);
      },
    }),

    getToggleProps: (name) => ({ isOn: values[name] as boolean, onChange: (isOn) => setValue(name, isOn) }),
  };
}
