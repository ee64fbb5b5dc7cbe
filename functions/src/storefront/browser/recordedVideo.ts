import { postJson } from './api';
import { getElement } from './dom';

/** Starts a clip or a replay from its poster, and counts a clip's first play. */
export function setUpRecordedVideo(root: HTMLElement): void {
  const video = getElement<HTMLVideoElement>(root, 'video');
  const playButton = getElement(root, 'button');
  playButton.addEventListener('click', () => {
    playButton.hidden = true;
    video.controls = true;
    video.focus();
    // The native controls show a failure to play, and a lost count is not worth an error message.
    video
      .play()
      .then(() => root.dataset.clip && postJson(`/clips/${root.dataset.clip}/plays`, {}))
      .catch(() => null);
  });
}
