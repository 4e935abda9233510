const TIME_SLICE_MS = 12;

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Maps `items` in short slices of time, so that input and rendering run in between. */
export async function mapInTimeSlices(items, mapItem) {
  const results = [];
  let sliceEndTime = Date.now() + TIME_SLICE_MS;
  for (const item of items) {
    results.push(mapItem(item));
    if (Date.now() > sliceEndTime) {
      await yieldToEventLoop();
      sliceEndTime = Date.now() + TIME_SLICE_MS;
    }
  }
  return results;
}
