// Each test file loads the whole app, which takes seconds, so related suites share one file.
import './support/screen-test-setup';

import './account/sign-in.suite';
import './account/auth-forms.suite';
import './account/settings.suite';
import './account/home.suite';
import './account/sync-status.suite';
import './account/navigation.suite';
