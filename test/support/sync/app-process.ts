const suspendForever = () => new Promise(() => undefined);

/** One run of the app. Once it is killed, no call through `guardMethods` starts or returns. */
export function createAppProcess() {
  let remainingCallCount = Infinity;

  async function guardCall(method, args) {
    remainingCallCount -= 1;
    if (remainingCallCount < 0) await suspendForever();
    try {
      return await method(...args);
    } finally {
      if (remainingCallCount < 0) await suspendForever();
    }
  }

  return {
    guardMethods: (methods) =>
      Object.fromEntries(
        Object.keys(methods).map((name) => [name, (...args) => guardCall(methods[name], args)]),
      ),
    killAfterCalls(callCount) {
      remainingCallCount = callCount;
    },
    killNow() {
      remainingCallCount = -1;
    },
  };
}
