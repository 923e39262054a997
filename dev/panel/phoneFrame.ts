const MIN_FRAMED_WINDOW_WIDTH_PX = 760;
const PANEL_ELEMENT_ID = 'control-panel';

export function shouldShowPhoneFrame(): boolean {
  return window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH_PX;
}

/** Loads this page again in a phone-sized iframe, which confines the app's modals and window size to the phone. */
export function showPhoneFrame(): void {
  document.body.innerHTML = `
    <main class="workbench">
      <div class="phone"><iframe title="Gritstone" src="?framed"></iframe></div>
      <aside id="${PANEL_ELEMENT_ID}"></aside>
    </main>`;
}

/** The element beside the frame, as seen from inside the iframe; null when the app fills the window. */
export function findPanelElement(): HTMLElement | null {
  return window.frameElement?.ownerDocument.getElementById(PANEL_ELEMENT_ID) ?? null;
}
