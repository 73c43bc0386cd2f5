// Each test file loads the whole app, which takes seconds, so related suites share one file.
import './support/screen-test-setup';

import './roster/class-editor.suite';
import './roster/student-list.suite';
import './roster/student-editor.suite';
import './roster/add-students.suite';
import './roster/pasted-roster.suite';
import './roster/bulk-assignment.suite';
import './roster/discard-prompt.suite';
import './roster/deleted-rows.suite';
import './roster/closing-screens.suite';
