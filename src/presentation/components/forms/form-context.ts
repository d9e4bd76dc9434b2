import { type ComponentRef, createContext } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

export interface InvalidField {
  view: ComponentRef<typeof View>;
  error: string;
}

interface FormServices {
  /** Lets Save scroll to the field. Returns the unregister function. */
  registerInvalidField: (field: InvalidField) => () => void;
  /** Lets a dragged row scroll the form. */
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  /** Holds Save back while a field is still producing its value. */
  setIsBusy: (isBusy: boolean) => void;
}

/** `null` for a field outside `FormScreen`, such as in a sheet. */
export const FormContext = createContext<FormServices | null>(null);
