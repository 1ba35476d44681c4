const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: calc(env(safe-area-inset-top) + 8px); left: 8px; right: 8px;
  display: grid; gap: 2px; padding: 12px 16px; width: calc(100% - 16px); border: 0; border-radius: 20px;
  background: #1f2430; color: #fff; box-shadow: 0 8px 24px #0006;
  font: 15px/20px system-ui, sans-serif; text-align: left; cursor: pointer;`;

interface SystemBanner {
  /** Starts the accessible name, which tells the banner from the app's own buttons. */
  source: string;
  title: string;
  body: string;
  onPress(): void;
}

/** Shows a button above the app, outside its React tree, as the operating system would. */
export function showSystemBanner({ source, title, body, onPress }: SystemBanner): HTMLElement {
  const banner = document.createElement('button');
  const heading = document.createElement('strong');

  heading.textContent = title;
  banner.append(heading, body);
  banner.ariaLabel = `${source}: ${title}. ${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    onPress();
  };

  document.body.append(banner);
  return banner;
}
