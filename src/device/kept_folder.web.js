export async function keptFolder() {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('files', {create: true});
}

// A kept file's handle, or null.
export async function findFile(localPath) {
  try {
    const folder = await keptFolder();
    return localPath ? await folder.getFileHandle(localPath) : null;
  } catch (error) {
    if (error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  }
}
