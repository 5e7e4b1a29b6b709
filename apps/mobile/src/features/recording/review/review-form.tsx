import { spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFamilyId } from '../../../infrastructure/session/family-context';
import {
  Banner,
  Button,
  FormTextField,
  HeroCard,
  IconButton,
  Screen,
  Text,
} from '../../../shared/components';
import { showConfirmation, showErrorToast } from '../../../shared/feedback';
import { triggerHaptic } from '../../../shared/haptics';
import { getPersonsById, useTreeQuery } from '../../people/person-queries';
import { StoredRecordingPlayer } from '../../uploads/stored-recording-player';
import { useDiscardRecordingMutation, useSaveRecordingMutation } from '../draft-queries';
import type { DraftDetails, MeasuredDraft } from '../draft-store';
import { t } from '../recording-text';
import { TellerField } from '../teller-field';
import { StopNotice, UsageNotice } from './review-notices';
import { useReviewForm } from './use-review-form';

interface ReviewFormProps {
  draft: MeasuredDraft;
  header: ReactElement;
}

export function ReviewForm({ draft, header }: ReviewFormProps): ReactElement {
  const familyId = useFamilyId();
  const tree = useTreeQuery().data;
  const { control, handleSubmit, setValue } = useReviewForm(draft);
  const [tellerPersonId, promptText] = useWatch({
    control,
    name: ['tellerPersonId', 'promptText'],
  });
  const teller = tree && getPersonsById(tree.persons).get(tellerPersonId);
  // Without a tree the teller cannot be checked, and that must not prevent Keep.
  const isTellerMissing = tree !== undefined && !teller;
  const saveMutation = useSaveRecordingMutation();
  const discardMutation = useDiscardRecordingMutation();
  const isClosing = [saveMutation, discardMutation].some(
    ({ isPending, isSuccess }) => isPending || isSuccess,
  );

  function saveRecording(details: DraftDetails): void {
    saveMutation.mutate(
      { ...draft, ...details, familyId },
      {
        onSuccess() {
          triggerHaptic('success');
          router.replace(`/book/${details.tellerPersonId}`);
        },
      },
    );
  }

  async function discardRecording(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('review.discardTitle'),
      message: t('review.discardMessage'),
      confirmLabel: t('review.discard'),
      cancelLabel: t('review.discardCancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The Record tab gets the question back, for the next recording.
    const params = {
      promptId: draft.promptId ?? undefined,
      promptText: draft.promptText ?? undefined,
    };
    discardMutation.mutate(draft.id, {
      onSuccess: () => router.dismissTo({ pathname: '/record', params }),
      onError: (error) => showErrorToast(error),
    });
  }

  function removePrompt(): void {
    setValue('promptId', null);
    setValue('promptText', null);
  }

  const footer = (
    <>
      {saveMutation.isError && <Banner tone="error" message={t('review.saveFailed')} />}
      {isTellerMissing && <Banner tone="warning" message={t('review.tellerRequired')} />}
      <View style={styles.buttons}>
        <Button
          variant="destructiveText"
          label={t('review.discard')}
          isDisabled={isClosing}
          onPress={() => void discardRecording()}
        />
        <Button
          icon="check"
          label={t('review.keep')}
          isBusy={saveMutation.isPending}
          isDisabled={isClosing || isTellerMissing}
          onPress={() => void handleSubmit(saveRecording)()}
          style={styles.flexible}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StopNotice draft={draft} />
      <HeroCard>
        {promptText !== null && (
          <View style={styles.prompt}>
            <Text variant="quote" color="textSecondary" numberOfLines={3} style={styles.flexible}>
              {promptText}
            </Text>
            <IconButton
              icon="close"
              size={36}
              color="textSecondary"
              label={t('review.removeQuestion')}
              onPress={removePrompt}
            />
          </View>
        )}
        <StoredRecordingPlayer
          id={draft.id}
          title={t('review.newStory')}
          mediaType={draft.mediaType}
          segments={draft.segments}
          waveform={draft.waveform}
        />
      </HeroCard>
      <UsageNotice durationSec={draft.durationSec} />
      <FormTextField
        control={control}
        name="title"
        label={t('review.titleLabel')}
        hint={t('review.titleHint')}
        errorText={t('review.titleError')}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <TellerField
        label={t('whoToldIt')}
        teller={teller}
        onChange={(personId) => setValue('tellerPersonId', personId)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
  },
  prompt: {
    flexDirection: 'row',
    gap: spacing.sm,
  },
  flexible: {
    flex: 1,
  },
});
