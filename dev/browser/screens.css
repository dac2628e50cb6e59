/*
 * A covered screen keeps its layout, as on a phone. Under the navigator's `display: none`,
 * a virtualized list measures its rows as 0 high and mounts all of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
