import {
  emotionSchema,
  logEntryFieldsSchema,
  type LogEntry,
  type LogEntryFields,
} from '@daily-routine/domain/feelings/schemas';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { useClient } from '../client-context';
import { getChangedFields } from '../forms/changed-fields';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useHouseholdClient, useSubmitMutation } from '../household/hooks';

/** A half-written entry, which may lack its emotion or have too long a note. */
const draftSchema = v.object({
  emotion: v.nullable(emotionSchema),
  intensity: v.number(),
  tags: v.array(v.string()),
  note: v.string(),
});
type Draft = v.InferOutput<typeof draftSchema>;

export type LogEntryForm = MutationForm<Draft, LogEntryFields>;

const formSchema = v.object({
  ...logEntryFieldsSchema.entries,
  emotion: v.pipe(draftSchema.entries.emotion, emotionSchema),
});

const emptyDraft: Draft = { emotion: null, intensity: 3, tags: [], note: '' };

/** The form for a new entry. Its draft is stored on the device, and a save empties it. */
export function useNewLogEntryForm(onSaved: () => void): LogEntryForm & { entryId: string } {
  const { storage, dependencies } = useClient();
  const { keyPrefix, submitMutation } = useHouseholdClient();
  const { createUuid } = dependencies.cryptography;
  const draftKey = `${keyPrefix}log-entry-draft`;
  const [storedDraft] = useState(() => storage.readValue(draftKey, draftSchema));
  // Both presses of a double tap use this id, so they save one entry.
  const [entryId, setEntryId] = useState(createUuid);

  const entryForm: LogEntryForm = useMutationForm<Draft, LogEntryFields>({
    schema: formSchema,
    defaultValues: storedDraft ?? emptyDraft,
    saveValues: (fields) => submitMutation('createLogEntry', { entryId, fields }),
    onSaved() {
      entryForm.form.reset(emptyDraft);
      storage.removeValue(draftKey);
      setEntryId(createUuid());
      onSaved();
    },
  });

  const { subscribe } = entryForm.form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => storage.writeValue(draftKey, values),
      }),
    [subscribe, storage, draftKey],
  );
  return { ...entryForm, entryId };
}

export function useEditLogEntryForm(entry: LogEntry, onSaved: () => void): LogEntryForm {
  const submitMutation = useSubmitMutation();
  const { id: entryId, date, emotion, intensity, tags, note } = entry;
  return useMutationForm<Draft, LogEntryFields>({
    schema: formSchema,
    defaultValues: { emotion, intensity, tags, note },
    saveValues: (values) =>
      submitMutation('updateLogEntry', { entryId, date, fields: getChangedFields(entry, values) }),
    onSaved,
  });
}
