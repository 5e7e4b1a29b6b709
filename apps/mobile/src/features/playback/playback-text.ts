import { createTranslator } from '../../shared/i18n';

export const t = createTranslator({
  play: 'Play',
  pause: 'Pause',
  playTitle: 'Play %{title}',
  pauseTitle: 'Pause %{title}',
  skipBack: 'Back 10 seconds',
  skipForward: 'Forward 10 seconds',
  position: 'Position',
  positionValue: '%{position} of %{duration}',
  rate: '%{rate}×',
  rateLabel: 'Speed, %{rate} times',
  next: 'Next story',
  stop: 'Stop listening',
  openStory: 'Open %{title}, now playing',
  failed: 'This could not be played. Tap play to try again.',
  failedShort: 'Could not play',
  offline: 'This story is not downloaded. Connect to the internet to hear it.',
  fullScreen: 'Full screen',
  exitFullScreen: 'Leave full screen',
});
