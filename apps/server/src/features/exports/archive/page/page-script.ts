/** Follows playback in the transcript. The page reads and plays without it. */
export const PAGE_SCRIPT = `
let activePlayer = null;

// Media events do not bubble, so the listeners use the capture phase.
document.addEventListener('play', ({ target }) => {
  if (activePlayer !== target) activePlayer?.pause();
  activePlayer = target;
}, true);

document.addEventListener('ended', ({ target }) => {
  if (target.nextElementSibling instanceof HTMLMediaElement) target.nextElementSibling.play();
}, true);

document.addEventListener('timeupdate', ({ target }) => {
  if (target !== activePlayer) return;
  const sentences = [...target.closest('article').querySelectorAll('[data-start-ms]')];
  const positionMs = Math.round(target.currentTime * 1000);
  const current = sentences.findLast(({ dataset }) => Number(dataset.startMs) <= positionMs);
  document.querySelector('.current')?.classList.remove('current');
  if (!target.ended) current?.classList.add('current');
}, true);

document.addEventListener('click', ({ target }) => {
  const isSelectingText = !getSelection().isCollapsed;
  if (!target.dataset.startMs || isSelectingText) return;
  const player = target.closest('article').querySelector('audio, video');
  player.currentTime = Number(target.dataset.startMs) / 1000;
  player.play();
});
`;
