import type { Insights, InsightsQuery } from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface InsightsApi {
  getInsights(query: InsightsQuery): Promise<Insights>;
  /** Resolves to the bytes of a CSV file. */
  exportInsights(query: InsightsQuery): Promise<Uint8Array>;
}

export function createInsightsApi(sendRequest: SendRequest): InsightsApi {
  return {
    getInsights: (query) => sendRequest('GET', '/insights', { query }),

    async exportInsights(query) {
      const options = { query, responseType: 'arraybuffer' } as const;
      return new Uint8Array(await sendRequest<ArrayBuffer>('GET', '/insights/export', options));
    },
  };
}
