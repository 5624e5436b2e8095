/** Rejects if a native call that has no time limit of its own takes too long. */
export function withinMs<T>(limitMs: number, call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer in ${limitMs} ms`)), limitMs);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
