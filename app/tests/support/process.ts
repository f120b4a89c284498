/** The app's process: `run` is another object after each launch, and null once the app is killed. */
export const appProcess = { run: null };

/** Answers later, as a native call does. If the app is killed first, it neither acts nor answers. */
export function native(work) {
  const { run } = appProcess;
  const ifAlive = (step) => (value) => run && run === appProcess.run && step(value);
  return new Promise((resolve, reject) => {
    setImmediate(ifAlive(() => (async () => work())().then(ifAlive(resolve), ifAlive(reject))));
  });
}
