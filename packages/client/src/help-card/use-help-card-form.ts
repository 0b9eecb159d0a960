import { getDisplayedHelpCard } from '@daily-routine/domain/help-card/displayed-card';
import {
  helpCardFieldsSchema,
  MAX_HELP_CARD_LINE_COUNT,
  type HelpCardFields,
  type HelpCardLine,
} from '@daily-routine/domain/help-card/schemas';
import { getHelpCardFields } from '@daily-routine/domain/help-card/selectors';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { getChangedFields } from '../forms/changed-fields';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useHouseholdState, useSubmitMutation } from '../household/hooks';
import { helpCardMessages, suggestedLines } from './messages';

export interface HelpCardForm extends MutationForm<HelpCardFields> {
  /** One React key per line, which follows the line when it moves. */
  lineKeys: string[];
  /** The card as it would be shown if the form were saved now. */
  previewCard: HelpCardFields;
  /** The suggested lines that the card does not have yet. */
  suggestions: HelpCardLine[];
  contactNote: string;
  isFull: boolean;
  addBlankLine(): void;
  addSuggestion(line: HelpCardLine): void;
  moveLine(fromIndex: number, toIndex: number): void;
  removeLine(index: number): void;
}

export function useHelpCardForm(onSaved: () => void): HelpCardForm {
  const state = useHouseholdState();
  const submitMutation = useSubmitMutation();
  const [defaultValues] = useState(() => getHelpCardFields(state));
  const mutationForm = useMutationForm({
    schema: helpCardFieldsSchema,
    defaultValues,
    saveValues: (values) =>
      submitMutation('updateHelpCard', { fields: getChangedFields(defaultValues, values) }),
    onSaved,
  });
  const { control, watch } = mutationForm.form;
  const { fields, append, move, remove } = useFieldArray({ control, name: 'lines' });
  const { headline, lines } = watch();

  return {
    ...mutationForm,
    lineKeys: fields.map((field) => field.id),
    previewCard: getDisplayedHelpCard(state, {
      headline,
      lines: lines.filter(({ text }) => text.trim() !== ''),
    }),
    suggestions: suggestedLines.filter(
      (suggestion) => !lines.some(({ text }) => text === suggestion.text),
    ),
    contactNote: helpCardMessages.getContactNote(state.contacts.length > 0),
    isFull: fields.length >= MAX_HELP_CARD_LINE_COUNT,
    addBlankLine: () =>
      append({ text: '', icon: 'speech-balloon' }, { focusName: `lines.${fields.length}.text` }),
    addSuggestion: (line) => append(line, { shouldFocus: false }),
    moveLine: move,
    removeLine: remove,
  };
}
