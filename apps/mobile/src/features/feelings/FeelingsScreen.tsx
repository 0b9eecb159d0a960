import { useCalmOffer } from '@daily-routine/client/calm-plan/use-calm-offer';
import { emotionLabels } from '@daily-routine/client/feelings/messages';
import { useNewLogEntryForm } from '@daily-routine/client/feelings/use-log-entry-form';
import { namedEmotions } from '@daily-routine/domain/feelings/schemas';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { TabScreen } from '../../components/TabScreen';
import { useHaptics } from '../../components/use-haptics';
import { usePlatform } from '../../platform/platform-context';
import { useAppTheme } from '../../theme/theme';
import { CalmOfferCard } from '../calm-plan/CalmOfferCard';
import { joinSentences } from '../today/join-sentences';
import { AudienceLabel } from './AudienceLabel';
import { FeelingForm } from './FeelingForm';
import { getEmotionHint } from './messages';
import { SaveFeelingButton } from './SaveFeelingButton';
import { TodayTimeline } from './TodayTimeline';

const TITLE = 'How do you feel?';
const spokenFaces = joinSentences(namedEmotions.map((emotion) => emotionLabels[emotion]));

export function FeelingsScreen(): ReactElement {
  const { toast } = usePlatform();
  const { isLargeText, isMotionReduced } = useAppTheme();
  const playHaptic = useHaptics();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offer = useCalmOffer();
  const entryForm = useNewLogEntryForm(() => {
    Keyboard.dismiss();
    playHaptic('success');
    toast.show('Saved in the list below');
    // The calm plan is offered at the top, and the next entry starts there.
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  });
  const { control } = entryForm.form;
  const emotion = useWatch({ control, name: 'emotion' });
  const spokenTitle = emotion === null ? `${TITLE} ${spokenFaces}` : `${emotionLabels[emotion]}.`;

  const footer = (
    <>
      <SaveFeelingButton entryForm={entryForm} />
      {!isLargeText && <AudienceLabel />}
    </>
  );
  return (
    <TabScreen
      title={TITLE}
      action={<ReadAloudButton text={`${spokenTitle} ${getEmotionHint(emotion)}`} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {offer.entry && <CalmOfferCard entry={offer.entry} onDismiss={offer.dismissOffer} />}
      <FeelingForm key={entryForm.entryId} control={control} />
      {isLargeText && <AudienceLabel />}
      <TodayTimeline />
    </TabScreen>
  );
}
