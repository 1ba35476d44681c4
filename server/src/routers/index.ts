import type { Router } from '../core/router';
import { adminFacilitiesRouter } from './adminFacilities';
import { adminMembersRouter } from './adminMembers';
import { adminTemplatesRouter } from './adminTemplates';
import { authRouter } from './auth';
import { facilitiesRouter } from './facilities';
import { healthRouter } from './health';
import { insightsRouter } from './insights';
import { liveRouter } from './live';
import { meRouter } from './me';
import { notesRouter } from './notes';
import { noticesRouter } from './notices';
import { ordersRouter } from './orders';
import { photosRouter } from './photos';
import { stationsRouter } from './stations';
import { vehiclesRouter } from './vehicles';

export const ROUTERS: Router[] = [
  healthRouter,
  authRouter,
  meRouter,
  facilitiesRouter,
  adminFacilitiesRouter,
  adminMembersRouter,
  adminTemplatesRouter,
  ordersRouter,
  stationsRouter,
  noticesRouter,
  vehiclesRouter,
  notesRouter,
  photosRouter,
  insightsRouter,
  liveRouter,
];
