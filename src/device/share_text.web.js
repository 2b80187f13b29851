// Many desktop browsers have none. There, sharing copies the text.
export const hasShareSheet = 'share' in navigator;

export async function shareText({title, text}) {
  try {
    await (hasShareSheet
      ? navigator.share({title, text})
      : navigator.clipboard.writeText(text));
  } catch (error) {
    // Cancelling the sheet is no failure.
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
}
