import { reminderScheduler } from '@impl/reminders';

import { settings } from '@/core/settings';
import { runPeriodically } from '@/services/backgroundTask';
import { startCrashReports } from '@/services/crashReports';

import { catchUpInBackground, handleAlertEvent } from './alertAnswers';
import { followDisplaySettings } from './display';
import { askAfterEndedToken, restoreSession } from './session';
import { sendUploads } from './uploads';

// This runs on import, ahead of the router: the system also starts the app with no screen at all.

startCrashReports(settings);

followDisplaySettings();

reminderScheduler.listen(handleAlertEvent);

runPeriodically(async () => {
  await restoreSession();
  await catchUpInBackground();
  await sendUploads();
  await askAfterEndedToken();
});
