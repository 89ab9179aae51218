import type { SearchEntry } from '@cuebook/core/search/document';

export interface Passage {
  sourceId: string;
  entries: SearchEntry[];
}

export interface Retrieval {
  passages: Passage[];
}
