export interface StoredRecord {
  id: string;
  updatedAt?: string;
}

/** An item of a page as it was parsed, unchecked. Even a damaged one may still say whose it is. */
export type RawItem = {
  id?: string;
  candidateId?: string;
  planSnapshot?: { candidateId?: string } | null;
} | null;

/** Returns the item to keep it, another to replace it, or undefined to remove it. */
export type ItemEdit = (item: RawItem) => RawItem | undefined;

const editedMs = ({ updatedAt }: StoredRecord) => (updatedAt ? Date.parse(updatedAt) : -Infinity);

export const isNewer = (record: StoredRecord, other: StoredRecord) => editedMs(record) > editedMs(other);

/** Whose plan or session this is. A deleted candidate's session says so only in its snapshot. */
export const ownerOf = (item: RawItem) => item?.candidateId ?? item?.planSnapshot?.candidateId;

/** Undefined, which no JSON text stands for, when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
