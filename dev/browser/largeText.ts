import { Dimensions } from 'react-native';

/** Stands in for the phone's text size, which a browser does not pass on. */
export function enlargeText(scale: number): void {
  const report = (): unknown => Object.assign(Dimensions.get('window'), { fontScale: scale });
  report();
  Dimensions.addEventListener('change', report);

  const enlarged = new WeakSet<CSSRule>();
  const enlargeNewRules = (): void => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (!(rule instanceof CSSStyleRule) || enlarged.has(rule)) continue;
      enlarged.add(rule);
      for (const property of ['fontSize', 'lineHeight'] as const) {
        const size = rule.style[property];
        if (size.endsWith('px')) rule.style[property] = `${parseFloat(size) * scale}px`;
      }
    }
  };
  new MutationObserver(enlargeNewRules).observe(document.body, { childList: true, subtree: true });
}
