import type { MarkNoticesReadInput, NoticePage } from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface NoticesApi {
  listNotices(cursor?: string): Promise<NoticePage>;
  markNoticesRead(body: MarkNoticesReadInput): Promise<void>;
}

export function createNoticesApi(sendRequest: SendRequest): NoticesApi {
  return {
    listNotices: (cursor) => sendRequest('GET', '/notices', { query: { cursor } }),
    markNoticesRead: (body) => sendRequest('POST', '/notices/read', { body }),
  };
}
