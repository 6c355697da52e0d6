import { archive } from './archive';
import { birth } from './birth';
import { care } from './care';
import { common } from './common';
import { crash } from './crash';
import { deleted } from './deleted';
import { diary } from './diary';
import { doctor } from './doctor';
import { family } from './family';
import { fromPhotos } from './from-photos';
import { growth } from './growth';
import { home } from './home';
import { imports } from './imports';
import { keepsakes } from './keepsakes';
import { ledger } from './ledger';
import { membership } from './membership';
import { memos } from './memos';
import { milestones } from './milestones';
import { more } from './more';
import { photos } from './photos';
import { problems } from './problems';
import { reminders } from './reminders';
import { settings } from './settings';
import { sync } from './sync';
import { trends } from './trends';

export const en = {
  archive,
  birth,
  care,
  common,
  crash,
  deleted,
  diary,
  doctor,
  family,
  fromPhotos,
  growth,
  home,
  imports,
  keepsakes,
  ledger,
  membership,
  memos,
  milestones,
  more,
  photos,
  problems,
  reminders,
  settings,
  sync,
  trends,
};
