import { setUpCheckout } from './checkout';
import { setUpCountdown } from './countdown';
import { setUpJoin } from './join';
import { setUpLivePage } from './live/setUpLivePage';
import { setUpPreferences, setUpSignOut, watchOrderState } from './member';
import { setUpRecordedVideo } from './recordedVideo';
import { setUpSharing } from './share';
import { reloadSheet, setUpSheet } from './sheet';

function setUpEach<Type extends HTMLElement>(
  root: ParentNode,
  selector: string,
  setUp: (element: Type) => void,
): void {
  for (const element of root.querySelectorAll<Type>(selector)) setUp(element);
}

setUpSharing();
setUpSheet((content) => {
  setUpEach(content, '[data-join]', (element) => setUpJoin(element, () => void reloadSheet()));
  setUpEach(content, '[data-checkout]', setUpCheckout);
});
setUpEach(document, '[data-join]', (element) => setUpJoin(element, () => location.reload()));
setUpEach(document, '[data-live]', setUpLivePage);
setUpEach(document, '[data-countdown]', setUpCountdown);
setUpEach(document, '[data-player]', setUpRecordedVideo);
setUpEach(document, '[data-order]', watchOrderState);
setUpEach(document, '[data-preferences]', setUpPreferences);
setUpEach(document, '[data-sign-out]', setUpSignOut);
