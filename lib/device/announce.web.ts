const HEARD_WITHIN = 5000;

// React Native Web's own announcement does nothing.
export function announce(text: string): void {
  const region = Object.assign(document.createElement('div'), { role: 'alert', textContent: text });
  region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
  document.body.append(region);
  setTimeout(() => region.remove(), HEARD_WITHIN);
}
