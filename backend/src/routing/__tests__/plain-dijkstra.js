/** The weight of the lightest way from `starts` (`[state, weight]` pairs) to every state, by the textbook. */
export function plainDijkstra(starts, movesFrom) {
  const settled = new Map();
  const open = [...starts];
  while (open.length > 0) {
    const [state, weight] = open.sort((a, b) => b[1] - a[1]).pop();
    if (settled.has(state)) continue;
    settled.set(state, weight);
    for (const [next, step] of movesFrom(state)) open.push([next, weight + step]);
  }
  return settled;
}
