import type {
  ErrorCode,
  ErrorDetails,
  Facility,
  Note,
  Notice,
  Order,
  Photo,
  PushToken,
  TimelineEvent,
  User,
  Vehicle,
} from '@prepline/contract';

/** One dealer's records, in the shapes that the API returns. Histories are newest first. */
export interface DealerData {
  users: User[];
  facilities: Facility[];
  vehicles: Vehicle[];
  orders: Order[];
  notes: Note[];
  photos: Photo[];
  events: TimelineEvent[];
  notices: Notice[];
}

export interface ServerState extends DealerData {
  revision: number;
  /** A cursor below this revision gets a full sync. */
  visibilityRevision: number;
  userIdsByAccessToken: Map<string, string>;
  userIdsByRefreshToken: Map<string, string>;
  pushTokens: PushToken[];
  getTime(): Date;
}

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetails,
  ) {
    super(`The in-memory server answered ${code}`);
  }
}

export function getById<Row extends { id: string }>(rows: Row[], id: string | undefined): Row {
  const row = rows.find((candidate) => candidate.id === id);

  if (!row) throw new ApiError('not_found');
  return row;
}

export function removeById(rows: { id: string }[], id: string | undefined): void {
  rows.splice(rows.indexOf(getById(rows, id)), 1);
}

export function getTimestamp(state: ServerState): string {
  return state.getTime().toISOString();
}
