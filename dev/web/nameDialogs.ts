/**
 * In a browser a modal becomes a dialog, which needs a name. The sheet library passes none on, so
 * each takes that of its heading.
 */
export function nameDialogs(): void {
  new MutationObserver(() => {
    for (const dialog of document.querySelectorAll('[aria-modal]')) {
      dialog.ariaLabel = dialog.querySelector('h1')?.textContent ?? null;
    }
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
}
