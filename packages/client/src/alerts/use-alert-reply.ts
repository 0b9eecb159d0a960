import { replyToAlertEndpoint } from '@daily-routine/domain/alerts/endpoints';
import {
  type Alert,
  type ReplyChoice,
  replyTextSchema,
} from '@daily-routine/domain/alerts/schemas';
import { getGoToPlaceText, presetReplyTexts } from '@daily-routine/domain/alerts/wording';
import { listPlaces } from '@daily-routine/domain/places/selectors';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { getErrorMessage } from '../api/error-message';
import { useClient } from '../client-context';
import { useHouseholdState } from '../household/hooks';
import { alertErrorMessages } from './messages';
import { useAlertRefresh } from './use-alert-refresh';

const replyFormSchema = v.object({ text: replyTextSchema });

const presetIcons = {
  stay: 'hand-palm',
  walk_home: 'person-simple-walk',
  thanks: 'heart',
} as const;
type PresetKind = keyof typeof presetIcons;

interface ReplyOption {
  choice: ReplyChoice;
  text: string;
  /** True if this is the reply that the child sees now. */
  isLatestReply: boolean;
}

export interface AlertReply {
  presetOptions: (ReplyOption & { icon: (typeof presetIcons)[PresetKind] })[];
  /** One for each saved place other than home. */
  placeOptions: (ReplyOption & { placeId: string; placeName: string; picture: string })[];
  /** The reply in the parent's own words. */
  form: UseFormReturn<{ text: string }>;
  sendReply(choice: ReplyChoice): void;
  submitForm(): Promise<void>;
  isSending: boolean;
  errorMessage: string | null;
}

function listPresetKinds({ message }: Alert): PresetKind[] {
  switch (message) {
    case 'ok':
      return ['thanks'];
    case 'cannot_talk':
    case 'difficult_feeling':
      return ['thanks', 'stay'];
    default:
      return ['stay', 'walk_home'];
  }
}

/** A reply is never queued: the parent must know whether it was sent, and a late one could mislead. */
export function useAlertReply(alert: Alert, onSent: () => void): AlertReply {
  const { api, dependencies } = useClient();
  const state = useHouseholdState();
  const refreshAlerts = useAlertRefresh();
  const form = useForm({ resolver: valibotResolver(replyFormSchema), defaultValues: { text: '' } });
  const params = { householdId: state.household.id, alertId: alert.id };
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (body: { replyId: string; choice: ReplyChoice }) =>
      api.callEndpoint(replyToAlertEndpoint, { params, body }),
    async onSuccess(_response, { choice }) {
      await refreshAlerts();
      if (choice.kind === 'custom') {
        form.reset();
      }
      onSent();
    },
  });

  function sendReply(choice: ReplyChoice): void {
    // A retry keeps its id, in case only the response was lost.
    const isRetry = error !== null && JSON.stringify(variables.choice) === JSON.stringify(choice);
    mutate({
      replyId: isRetry ? variables.replyId : dependencies.cryptography.createUuid(),
      choice,
    });
  }

  const latestReply = alert.replies.at(-1);
  const presetKinds = listPresetKinds(alert);
  const places = presetKinds.includes('walk_home') ? listPlaces(state) : [];
  return {
    presetOptions: presetKinds.map((kind) => ({
      choice: { kind },
      text: presetReplyTexts[kind],
      icon: presetIcons[kind],
      isLatestReply: latestReply?.kind === kind,
    })),
    placeOptions: places
      .filter((place) => !place.isHome)
      .map(({ id, name, icon }) => ({
        choice: { kind: 'go_to_place', placeId: id },
        text: getGoToPlaceText(name),
        placeId: id,
        placeName: name,
        picture: icon,
        isLatestReply: latestReply?.placeId === id,
      })),
    form,
    sendReply,
    submitForm: form.handleSubmit(({ text }) => sendReply({ kind: 'custom', text })),
    isSending: isPending,
    errorMessage: error && getErrorMessage(error, alertErrorMessages),
  };
}
