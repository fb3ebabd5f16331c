/** The reader's font size against the usual 16 px. A browser does not apply it to text that is sized in pixels. */
export const BROWSER_TEXT_SCALE = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
);
