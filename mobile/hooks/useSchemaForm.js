import { useForm } from '@tanstack/react-form';
import * as v from 'valibot';

/**
 * A TanStack form checked by a valibot schema.
 * @param {object} options
 * @param {import('valibot').GenericSchema} options.schema
 * @param {object} options.defaultValues
 * @param {(clean: object) => unknown} [options.onSubmit] Gets the values as the schema reads them.
 * @param {(typed: object) => void} [options.onChange] Gets them as typed, to keep a draft.
 */
export default function useSchemaForm({ schema, defaultValues, onSubmit, onChange }) {
  return useForm({
    defaultValues,
    validators: { onChange: schema },
    // The main button always answers: pressing it is what reveals the errors.
    canSubmitWhenInvalid: true,
    listeners: { onChange: ({ formApi }) => onChange?.(formApi.state.values) },
    onSubmit: ({ value }) => onSubmit?.(v.parse(schema, value)),
  });
}
