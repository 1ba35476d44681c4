import { admin } from './admin';
import { booking } from './booking';
import { checkOut } from './checkOut';
import { common } from './common';
import { detail } from './detail';
import { device } from './device';
import { errors } from './errors';
import { flow } from './flow';
import { insights } from './insights';
import { notes } from './notes';
import { notices } from './notices';
import { orders } from './orders';
import { outbox } from './outbox';
import { photos } from './photos';
import { planning } from './planning';
import { profile } from './profile';
import { schedule } from './schedule';
import { setup } from './setup';
import { signIn } from './signIn';
import { templates } from './templates';
import { timeline } from './timeline';
import { vehicles } from './vehicles';

export const en = {
  admin,
  booking,
  checkOut,
  common,
  detail,
  device,
  errors,
  flow,
  insights,
  notes,
  notices,
  orders,
  outbox,
  photos,
  planning,
  profile,
  schedule,
  setup,
  signIn,
  templates,
  timeline,
  vehicles,
} as const;
