import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A react-hook-form form validated by a zod `schema`. handleSubmit receives the parsed values. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });
