import backup from './backup';
import calendar from './calendar';
import common from './common';
import compose from './compose';
import data from './data';
import decision from './decision';
import formats from './formats';
import insights from './insights';
import labels from './labels';
import learning from './learning';
import letterBox from './letterBox';
import library from './library';
import lock from './lock';
import mirror from './mirror';
import notes from './notes';
import onboarding from './onboarding';
import paywall from './paywall';
import privacy from './privacy';
import refusals from './refusals';
import reminders from './reminders';
import reports from './reports';
import review from './review';
import ritual from './ritual';
import settings from './settings';
import share from './share';
import shell from './shell';
import sync from './sync';
import systemCalendar from './systemCalendar';
import templates from './templates';
import today from './today';
import voice from './voice';
import widgets from './widgets';

export const zhHans = {
  backup,
  calendar,
  common,
  compose,
  data,
  decision,
  formats,
  insights,
  labels,
  learning,
  letterBox,
  library,
  lock,
  mirror,
  notes,
  onboarding,
  paywall,
  privacy,
  refusals,
  reminders,
  reports,
  review,
  ritual,
  settings,
  share,
  shell,
  sync,
  systemCalendar,
  templates,
  today,
  voice,
  widgets,
};
