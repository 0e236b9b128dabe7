import auth from './en/auth.json';
import common from './en/common.json';
import feedback from './en/feedback.json';
import goals from './en/goals.json';
import history from './en/history.json';
import home from './en/home.json';
import paywall from './en/paywall.json';
import progress from './en/progress.json';
import record from './en/record.json';
import reminders from './en/reminders.json';
import replay from './en/replay.json';
import settings from './en/settings.json';
import spin from './en/spin.json';
import walkthrough from './en/walkthrough.json';
import widget from './en/widget.json';

export const resources = {
  en: {
    auth,
    common,
    feedback,
    goals,
    history,
    home,
    paywall,
    progress,
    record,
    reminders,
    replay,
    settings,
    spin,
    walkthrough,
    widget,
  },
};
