const MAX_BATCH = 500;

/**
 * Lets writes that arrive together share one commit. `writeAll(items)` runs after `schedule` fires, one
 * batch at a time. The returned `write(item)` settles with its batch's result, so only once it is stored.
 */
export function createWriteBatcher(writeAll, schedule = setImmediate) {
  const waiting = [];
  let flushing = false;

  async function flush() {
    const batch = waiting.splice(0, MAX_BATCH);
    const written = writeAll(batch.map(({ item }) => item));
    for (const { resolve } of batch) resolve(written);
    await Promise.allSettled([written]);
    flushing = waiting.length > 0;
    if (flushing) (waiting.length >= MAX_BATCH ? setImmediate : schedule)(flush);
  }

  return (item) =>
    new Promise((resolve) => {
      waiting.push({ item, resolve });
      if (!flushing) schedule(flush);
      flushing = true;
    });
}
