/**
 * Keeps the layout of a covered screen, as a phone does. Under the navigator's `display: none`,
 * a virtualized list measures its rows as 0 high and mounts all of them.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement("style");
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
