const LARGE_TEXT_SCALE = 1.3;

/**
 * Adds a style sheet that scales every font size and line height of the app's style sheets, as a
 * phone's text size setting does, and returns its element. Icons have inline sizes and stay as they
 * are. `useWindowDimensions().fontScale` is always 1 in a browser.
 */
export async function addLargeTextStyles(page) {
  const content = await page.evaluate(
    (scale) =>
      [...document.styleSheets]
        .flatMap((styleSheet) => [...styleSheet.cssRules])
        .filter((rule) => rule instanceof CSSStyleRule)
        .flatMap(({ selectorText, style }) =>
          ['font-size', 'line-height']
            .filter((property) => style.getPropertyValue(property).endsWith('px'))
            .map((property) => {
              const pixels = parseFloat(style.getPropertyValue(property)) * scale;
              return `${selectorText} { ${property}: ${pixels}px }`;
            }),
        )
        .join('\n'),
    LARGE_TEXT_SCALE,
  );
  return page.addStyleTag({ content });
}
