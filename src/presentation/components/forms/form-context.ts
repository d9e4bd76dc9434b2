import { type ComponentRef, createContext } from 'react';
import type { View } from 'react-native';

export interface InvalidField {
  view: ComponentRef<typeof View>;
  error: string;
}

interface FormServices {
  /** Lets Save scroll to the field. Returns the unregister function. */
  registerInvalidField: (field: InvalidField) => () => void;
  /** Holds Save back while a field is still producing its value. */
  setIsBusy: (isBusy: boolean) => void;
}

/** `null` for a field outside `FormScreen`, such as in a sheet. */
export const FormContext = createContext<FormServices | null>(null);
