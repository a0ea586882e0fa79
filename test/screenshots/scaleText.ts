/**
 * Approximates a phone's font scale, which a browser lacks. Icons, tab labels
 * and the fitted figures keep their size, as they do on a phone.
 */
export function scaleText(page, fontScale) {
  return page
    .locator('[dir=auto], input, textarea')
    .evaluateAll((elements, scale) => {
      const fixedSelector =
        '[aria-hidden], [data-testid=large-amount], [inputmode=numeric], a[role=tab] *, [data-scaled]';
      for (const element of elements) {
        if (!element.matches(fixedSelector)) {
          const { fontSize, lineHeight } = getComputedStyle(element);
          element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
          element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
          element.dataset.scaled = 'true';
        }
      }
    }, fontScale);
}
