/** The output function of the Hermes command line. */
declare function print(text: string): void;

// React Native's Hermes has this method, and version 0.12 does not.
// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
  value(this: unknown[], index: number) {
    return this[index < 0 ? this.length + index : index];
  },
});

/** Escapes all but ASCII, so that the output does not depend on the host's encoding. */
function printJson(value: unknown): void {
  print(
    JSON.stringify(value).replace(
      /[^ -~]/g,
      unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
  );
}

/** The counterpart of `runOnHermes` inside a bundle. */
export function registerMain<Input>(main: (input: Input) => unknown): void {
  async function runMain(inputJson: string) {
    try {
      printJson({ output: await main(JSON.parse(inputJson)) });
    } catch (error) {
      printJson({
        error: String(error instanceof Error ? error.stack : error),
      });
    }
  }
  Object.assign(globalThis, { runMain });
}
