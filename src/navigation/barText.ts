/** The header and tab bar never scroll away, so their text grows only a little and leaves the room to the screen. */
export const BAR_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
