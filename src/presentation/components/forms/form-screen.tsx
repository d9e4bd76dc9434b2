import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@presentation/components/controls/button';
import { Screen } from '@presentation/components/layout/screen';
import { CONTENT_STYLE } from '@presentation/components/layout/scroll-content';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';

import { FormContext, type InvalidField } from './form-context';
import type { Form } from './use-form';

type ViewInstance = ComponentRef<typeof View>;

interface FormScreenProps {
  title: string;
  form: Pick<Form<unknown>, 'submitForm' | 'submitCount' | 'isSubmitting'>;
  children: ReactNode;
}

async function findFirstField(
  fields: Set<InvalidField>,
  content: ViewInstance,
): Promise<{ top: number; error: string } | undefined> {
  const positions = [...fields].map(
    ({ view, error }) =>
      new Promise<{ top: number; error: string }>((resolve) => {
        view.measureLayout(content, (_left, top) => resolve({ top, error }));
      }),
  );
  return (await Promise.all(positions)).sort((first, second) => first.top - second.top)[0];
}

/** A form under a header with Close and Save. Save scrolls to the first error and announces it. */
export function FormScreen({ title, form, children }: FormScreenProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.section;
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const contentRef = useRef<ViewInstance>(null);
  const invalidFieldsRef = useRef(new Set<InvalidField>());
  const [isBusy, setIsBusy] = useState(false);

  function registerInvalidField(field: InvalidField): () => void {
    invalidFieldsRef.current.add(field);
    return () => invalidFieldsRef.current.delete(field);
  }

  useEffect(() => {
    if (form.submitCount === 0 || contentRef.current === null) return;
    void findFirstField(invalidFieldsRef.current, contentRef.current).then((field) => {
      if (field === undefined) return;
      scrollRef.current?.scrollTo({ y: Math.max(0, field.top - SPACING.lg) });
      AccessibilityInfo.announceForAccessibility(field.error);
    });
  }, [form.submitCount, scrollRef]);

  const saveButton = (
    <Button
      isPill
      label={texts.common.save}
      isBusy={isBusy || form.isSubmitting}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen title={title} leadingButton="close" actions={saveButton}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={SPACING.page}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={contentRef} collapsable={false} style={[CONTENT_STYLE, { paddingBottom }]}>
          <FormContext value={{ registerInvalidField, scrollRef, setIsBusy }}>
            {children}
          </FormContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
