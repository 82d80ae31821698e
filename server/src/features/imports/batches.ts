// Small enough that processing one batch does not delay other requests.
const BATCH_SIZE = 2000;

export function splitIntoBatches<Item>(
  items: Item[],
  batchSize = BATCH_SIZE,
): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
