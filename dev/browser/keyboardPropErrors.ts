const KEYBOARD_PROPS = new Set<unknown>(["keyboardDismissMode", "keyboardShouldPersistTaps"]);

/**
 * The DOM build of Legend List passes a ScrollView's `KEYBOARD_PROPS` on to a <div>, which React
 * reports as errors. `LogBox.ignoreLogs` would leave them in the console and in the terminal.
 */
export function ignoreKeyboardPropErrors(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!values.some((value) => KEYBOARD_PROPS.has(value))) {
      logError(...values);
    }
  };
}
