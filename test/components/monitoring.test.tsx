// Each test file loads the whole app, which takes seconds, so related suites share one file.
import '../support/render-recorder';
import './support/screen-test-setup';

import './monitoring/pairing.suite';
import './monitoring/cards.suite';
import './monitoring/banners.suite';
import './monitoring/sessions.suite';
import './monitoring/summary.suite';
import './monitoring/watch-details.suite';
import './monitoring/alert.suite';
import './monitoring/privacy-mode.suite';
import './monitoring/accessibility.suite';
import './monitoring/renders.suite';
