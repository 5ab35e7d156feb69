export const HEALTH_TIMEOUT_MS = 20_000;

/** Rejects when a native call does not settle. Not for calls that wait for the user. */
export function withTimeout<Result>(callName: string, call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${callName}: no result within ${HEALTH_TIMEOUT_MS} ms`)),
      HEALTH_TIMEOUT_MS,
    );
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
