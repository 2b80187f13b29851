import {publicApi} from '../api/backend';
import {crashReport} from '../api/crash_report';
import {settings} from '../device/settings';
import {readValue, removeValue, writeValue} from '../device/small_values';
import Account from './Account';
import Preferences from './Preferences';

// A crash can end the app before its report is out, so it waits on the disk.
const STORAGE_KEY = 'crash-report';

const reported = new Set();

const isAllowed = () => Preferences.sends_crash_reports && Account.user;

async function deliver(report) {
  if (isAllowed()) {
    await publicApi.reportCrash(report);
  }
  await removeValue(STORAGE_KEY);
}

// Neither of these may reject: that would be a crash to report.
export async function reportCrash(error) {
  try {
    const report = crashReport(error, settings.appVersion);
    if (isAllowed() && !reported.has(report.stack)) {
      reported.add(report.stack);
      await writeValue(STORAGE_KEY, report);
      await deliver(report);
    }
  } catch {}
}

export async function sendWaitingReport() {
  try {
    const report = await readValue(STORAGE_KEY);
    if (report) {
      await deliver(report);
    }
  } catch {}
}
