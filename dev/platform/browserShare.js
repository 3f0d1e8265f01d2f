/** A desktop browser has no share sheet, so this shows what would be sent. */
export async function shareInBrowser({ message }) {
  window.alert(message);
}
