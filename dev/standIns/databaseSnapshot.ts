const CACHE_NAME = 'database';
const SNAPSHOT_URL = '/snapshot.sqlite';
const SEQUENCE_HEADER = 'Sequence-Number';

interface Snapshot {
  bytes: Uint8Array;
  /** The last transaction that `bytes` contains. */
  sequenceNumber: number;
}

export async function readSnapshot(): Promise<Snapshot | null> {
  const response = await caches.match(SNAPSHOT_URL, { cacheName: CACHE_NAME });
  if (!response) {
    return null;
  }
  return {
    bytes: new Uint8Array(await response.arrayBuffer()),
    sequenceNumber: Number(response.headers.get(SEQUENCE_HEADER)),
  };
}

/** Replaces the snapshot atomically. Concurrent writes complete in the order of their calls. */
export async function writeSnapshot({ bytes, sequenceNumber }: Snapshot): Promise<void> {
  const headers = { [SEQUENCE_HEADER]: String(sequenceNumber) };
  await navigator.locks.request(SNAPSHOT_URL, async () => {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(SNAPSHOT_URL, new Response(new Uint8Array(bytes), { headers }));
  });
}
