import { useEffect, useRef } from 'react';

/**
 * Lets a picker select the record that its "New" form creates. The returned function registers
 * `onCreate` for the next record to appear in `records`.
 */
export function useCreatedRecord<Item extends { id: string }>(
  records: Item[],
): (onCreate: (record: Item) => void) => void {
  const request = useRef<{ knownIds: Set<string>; onCreate: (record: Item) => void } | null>(null);

  useEffect(() => {
    const pending = request.current;
    const createdRecord = pending && records.find(record => !pending.knownIds.has(record.id));
    if (!createdRecord) return;
    request.current = null;
    pending.onCreate(createdRecord);
  }, [records]);

  return onCreate => {
    request.current = { knownIds: new Set(records.map(record => record.id)), onCreate };
  };
}
