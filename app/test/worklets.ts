/**
 * Names what a worklet could not call on the UI thread, where neither Jest nor a browser would
 * object: a plain function, or one that was not yet defined when the worklet captured it.
 */
export function plainFunctionsCalledBy(worklet) {
  if (!worklet.__workletHash) return [worklet.name];
  return Object.entries(worklet.__closure).flatMap(([name, captured]) => {
    if (captured === undefined) return [name];
    return typeof captured === 'function' ? plainFunctionsCalledBy(captured) : [];
  });
}
