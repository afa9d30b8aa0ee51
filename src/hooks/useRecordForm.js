import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

const isPlainObject = (value) => typeof value === 'object' && !Array.isArray(value);

// Every input needs a defined default, or the form counts as dirty before any change.
const fillValues = (emptyValues, record) =>
  Object.fromEntries(
    Object.entries(emptyValues).map(([name, emptyValue]) => [
      name,
      isPlainObject(emptyValue)
        ? fillValues(emptyValue, record?.[name])
        : (record?.[name] ?? emptyValue),
    ]),
  );

/** Creates a form with the inputs of emptyValues, filled from record where it has a value. */
export const useRecordForm = (schema, emptyValues, record) =>
  useForm({
    resolver: zodResolver(schema),
    defaultValues: fillValues(emptyValues, record),
    mode: 'onTouched',
  });
