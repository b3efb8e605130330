import { Dimensions } from 'react-native';

function scaleRule(rule: CSSRule, scale: number): void {
  if (!(rule instanceof CSSStyleRule)) return;
  for (const property of ['font-size', 'line-height']) {
    const value = rule.style.getPropertyValue(property);
    if (value.endsWith('px')) rule.style.setProperty(property, `${parseFloat(value) * scale}px`);
  }
}

/** `?textScale=2` stands in for the phone's text size setting, which react-native-web lacks. */
export function applyTextScale(): void {
  const scale = Number(new URLSearchParams(location.search).get('textScale') ?? 1);
  if (scale === 1) return;
  for (const styleSheet of document.styleSheets) {
    for (const rule of styleSheet.cssRules) scaleRule(rule, scale);
  }
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale: scale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
