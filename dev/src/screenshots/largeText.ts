interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page and scales its text as a phone's text size setting does. react-native-web drops the props
 * that limit scaling, so they are read from the React elements that rendered each node.
 */
export function scaleText(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>('#root :is([dir="auto"], input, textarea)')];
  const scaledStyles = elements.map((element) => {
    let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    let limit: number | undefined;
    for (; fiber && limit === undefined; fiber = fiber.return) {
      limit =
        fiber.memoizedProps?.allowFontScaling === false ? 1 : fiber.memoizedProps?.maxFontSizeMultiplier;
    }
    const scale = Math.min(fontScale, limit ?? fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` };
  });
  elements.forEach((element, index) => Object.assign(element.style, scaledStyles[index]));
}
