import { alertRules } from './alertRules';
import { alerts } from './alerts';
import { collection } from './collection';
import { common } from './common';
import { container } from './container';
import { due } from './due';
import { map } from './map';
import { notifications } from './notifications';
import { plans } from './plans';
import { reportForm } from './reportForm';
import { reports } from './reports';
import { route } from './route';
import { settings } from './settings';
import { signIn } from './signIn';
import { sync } from './sync';

export const en = {
  alertRules,
  alerts,
  collection,
  common,
  container,
  due,
  map,
  notifications,
  plans,
  reportForm,
  reports,
  route,
  settings,
  signIn,
  sync,
};
