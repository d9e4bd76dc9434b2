import { type FormikErrors, useFormik } from 'formik';
import { useRef } from 'react';
import type * as z from 'zod';

export interface FormOptions<Values, Fields> {
  initialValues: Values;
  /** Validates the values and converts them to what `onSubmit` receives. */
  schema: z.ZodType<Fields, Values>;
  onSubmit: (fields: Fields, values: Values) => unknown;
}

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  submitCount: number;
  setValues: (changes: Partial<Values> | ((values: Values) => Partial<Values>)) => void;
  /** `path` joins nested keys with dots: "ingredients.2.quantity". Errors appear after Save. */
  getError: (path: string) => string | undefined;
  /** Returns the props that connect a field component. */
  bindField: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  /** Ignores a call while an earlier one is running, so a double tap submits once. */
  submitForm: () => Promise<void>;
}

function listErrors(schema: z.ZodType, values: unknown): Record<string, string> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  // Reversed, so that the first issue of each path is the one that remains.
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]).reverse());
}

/** Form state on Formik, validated by a zod schema. */
export function useForm<Values extends object, Fields>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Fields>): Form<Values> {
  const isSubmittingRef = useRef(false);
  const formik = useFormik<Values>({
    initialValues,
    validateOnChange: false,
    // Formik only counts these errors; the fields read them by path.
    validate: (values) => listErrors(schema, values) as FormikErrors<Values>,
    onSubmit: async (values) => onSubmit(schema.parse(values), values),
  });
  const errors = formik.submitCount > 0 ? listErrors(schema, formik.values) : {};
  const { setValues: replaceValues } = formik;

  const setValues: Form<Values>['setValues'] = (changes) =>
    void replaceValues((values) => ({
      ...values,
      ...(typeof changes === 'function' ? changes(values) : changes),
    }));

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitCount: formik.submitCount,

    setValues,

    getError: (path) => errors[path],

    bindField: (name) => ({
      value: formik.values[name],
      error: errors[name],
      onChange: (value) => void formik.setFieldValue(name, value),
    }),

    async submitForm() {
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      await formik.submitForm().finally(() => {
        isSubmittingRef.current = false;
      });
    },
  };
}
