const DISPLAY_DURATION_MS = 5000;

const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 1000; width: calc(100% - 16px);
  padding: 12px 16px; border: 0; border-radius: 16px; background: #374151; color: #fff;
  font: 14px/1.35 system-ui; text-align: start; overflow-wrap: anywhere; cursor: pointer;
  box-shadow: 0 4px 16px rgb(0 0 0 / 35%);
`;

let currentBanner: HTMLElement | undefined;

export function hideSystemBanner(): void {
  currentBanner?.remove();
}

/** Stands in for system UI, so it is drawn outside the React tree. */
export function showSystemBanner(options: {
  testId: string;
  title: string;
  body: string;
  onPress?: () => void;
}): void {
  const title = document.createElement("strong");
  title.textContent = options.title;
  title.style.display = "block";

  const banner = document.createElement("button");
  banner.dataset.testid = options.testId;
  banner.style.cssText = BANNER_STYLE;
  banner.append(title, options.body);
  banner.onclick = () => {
    banner.remove();
    options.onPress?.();
  };

  hideSystemBanner();
  currentBanner = banner;
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
