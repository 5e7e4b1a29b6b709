import type { Entitlement, MediaType, Person } from '@oftentold/contracts';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import type { CameraPosition } from '../../../infrastructure/platform/recording-services';
import { useFamilyId } from '../../../infrastructure/session/family-context';
import { TabHeader, useIsOnline } from '../../../shared/components';
import { showErrorToast } from '../../../shared/feedback';
import { useIsHeightLimited } from '../../../shared/theme';
import { usePlayer } from '../../playback/player-context';
import type { RecordingSetup } from '../draft';
import { DraftList } from '../draft-list';
import { useDraftsQuery } from '../draft-queries';
import { LIVE_PATH, recordingRequestStore } from '../recording-navigation';
import { formatRemainingTime, t } from '../recording-text';
import { TellerField } from '../teller-field';
import { useAvailableSec } from '../use-available-sec';
import { CameraViewfinder } from './camera-viewfinder';
import { ImportButton } from './import-button';
import { MediaTypeToggle } from './media-type-toggle';
import { PromptField } from './prompt-field';
import { RecordButton } from './record-button';
import { SetupLayout } from './setup-layout';
import { SetupNotice } from './setup-notice';
import { useCapturePermissions } from './use-capture-permissions';
import { usePromptChoice } from './use-prompt-choice';

interface RecordSetupProps {
  entitlement: Entitlement;
  teller: Person;
  onTellerChange(personId: string): void;
}

export function RecordSetup({
  entitlement,
  teller,
  onTellerChange,
}: RecordSetupProps): ReactElement {
  const familyId = useFamilyId();
  const player = usePlayer();
  const availableSec = useAvailableSec() ?? 0;
  const promptChoice = usePromptChoice(teller.id);
  const [chosenMediaType, setChosenMediaType] = useState<MediaType>('audio');
  const [cameraPosition, setCameraPosition] = useState<CameraPosition>('back');
  const mediaType = entitlement.video ? chosenMediaType : 'audio';
  const { deniedDevice, canPreviewCamera, requestPermissions } = useCapturePermissions(mediaType);
  const scrollRef = useRef<ScrollView>(null);
  const hasViewfinder = mediaType === 'video' && canPreviewCamera;
  const isOnline = useIsOnline();
  const hasDrafts = Boolean(useDraftsQuery().data?.length);
  const hasNotice = availableSec === 0 || deniedDevice !== null || !isOnline || hasDrafts;
  const isHeightLimited = useIsHeightLimited();
  const isCompact = isHeightLimited || hasViewfinder || hasNotice;

  const setup: RecordingSetup = {
    familyId,
    tellerPersonId: teller.id,
    mediaType,
    promptId: promptChoice.prompt?.id ?? null,
    promptText: promptChoice.prompt?.text ?? null,
  };

  function changeMediaType(newMediaType: MediaType): void {
    setChosenMediaType(newMediaType);
    if (newMediaType === 'video') requestPermissions('video').catch(showErrorToast);
  }

  async function startRecording(): Promise<void> {
    if (!(await requestPermissions(mediaType))) return scrollRef.current?.scrollTo({ y: 0 });
    player.stopPlayback();
    onTellerChange(teller.id);
    promptChoice.advancePrompt();
    recordingRequestStore.setState({ request: { setup, availableSec, cameraPosition } });
    // Unlike push, navigate adds no second live screen after a double tap.
    router.navigate(LIVE_PATH);
  }

  const remaining = formatRemainingTime(availableSec);
  const header = (
    <TabHeader
      eyebrow={isHeightLimited ? remaining : t('leftThisMonth', { remaining })}
      title={t('title')}
      actions={<ImportButton setup={setup} entitlement={entitlement} />}
    />
  );
  const controls = (
    <>
      <MediaTypeToggle
        value={mediaType}
        isVideoLocked={!entitlement.video}
        onChange={changeMediaType}
        style={isCompact ? styles.compactToggle : styles.toggle}
      />
      <RecordButton
        mediaType={mediaType}
        isCompact={isCompact}
        isDisabled={availableSec === 0}
        onPress={() => void startRecording().catch(showErrorToast)}
      />
    </>
  );

  return (
    <SetupLayout header={header} controls={controls} isCompact={isCompact} scrollRef={scrollRef}>
      <SetupNotice
        availableSec={availableSec}
        periodEnd={entitlement.periodEnd}
        deniedDevice={deniedDevice}
      />
      <DraftList />
      {hasViewfinder && (
        <CameraViewfinder position={cameraPosition} onPositionChange={setCameraPosition} />
      )}
      <TellerField label={t('whoIsTelling')} teller={teller} onChange={onTellerChange} />
      <PromptField choice={promptChoice} />
    </SetupLayout>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: 250,
  },
  compactToggle: {
    flex: 1,
  },
});
