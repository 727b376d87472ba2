/**
 * Lists the accessibility and layout faults of the topmost sheet, or of the screen when no sheet is open.
 * Playwright serialises this function into the page, so it cannot refer to anything outside itself.
 */
export function auditPage(): string[] {
  const MIN_TARGET_SIZE = 44;
  const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'menuitem', 'option'];
  const CONTROLS = ['input', 'textarea', 'button', 'a[href]', ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join();

  function listAncestors(element: HTMLElement): HTMLElement[] {
    return element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];
  }

  function getName(element: HTMLElement) {
    return (element.getAttribute('aria-label') ?? element.textContent).trim();
  }

  function hasOwnText(element: HTMLElement) {
    return [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.textContent?.trim());
  }

  function blendColor(backdrop: number[], cssColor: string) {
    const [red, green, blue, alpha = 1] = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
    return [red, green, blue].map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha));
  }

  function calculateLuminance(color: number[]) {
    const [red, green, blue] = color
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function findContrastFault(element: HTMLElement) {
    if (!hasOwnText(element) || element.closest('[aria-disabled=true]')) return null;
    const style = getComputedStyle(element);
    const { x, y, width, height } = element.getBoundingClientRect();
    // The background can be a sibling, such as the pill behind a tab, so it is read from what is painted at that point.
    const layers = document.elementsFromPoint(x + width / 2, y + height / 2);
    const backgroundLayers = layers.includes(element)
      ? layers.slice(layers.indexOf(element))
      : [element, ...listAncestors(element)];
    const background = backgroundLayers
      .map((layer) => getComputedStyle(layer).backgroundColor)
      .reduceRight(blendColor, [255, 255, 255]);
    const luminances = [background, blendColor(background, style.color)].map(calculateLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return ratio < (parseFloat(style.fontSize) >= 24 ? 3 : 4.5) ? `contrast is ${ratio.toFixed(1)}` : null;
  }

  function findControlFault(element: HTMLElement) {
    if (!element.matches(CONTROLS)) return element.matches('[tabindex="0"]:not([role])') ? 'control has no role' : null;
    if (!getName(element)) return 'control has no name';
    const { offsetWidth, offsetHeight } = element;
    return Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE ? `target is ${offsetWidth}×${offsetHeight}` : null;
  }

  function findOverflowFault(element: HTMLElement) {
    if (!hasOwnText(element) && !element.matches(CONTROLS)) return null;
    const { left, right } = element.getBoundingClientRect();
    if (left >= -1 && right <= document.documentElement.clientWidth + 1) return null;
    const scrolls = listAncestors(element).some((ancestor) => /auto|scroll/.test(getComputedStyle(ancestor).overflowX));
    return scrolls ? null : 'overflows the screen horizontally';
  }

  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  return [...root.querySelectorAll<HTMLElement>(':not(svg, svg *)')]
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden=true], [inert]'))
    .flatMap((element) =>
      [findControlFault(element), findContrastFault(element), findOverflowFault(element)]
        .filter((fault) => fault !== null)
        .map((fault) => `${element.role ?? element.localName} "${getName(element).slice(0, 40)}": ${fault}`)
    );
}
