/* Behind a proxy at a sub-path, neither this file nor the app loads, and so the page says why. */
#not-at-root {
  display: none;
}
