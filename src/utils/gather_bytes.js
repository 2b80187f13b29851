export const BLOCK_BYTES = 512 * 1024;

// Passes what `produce(write)` writes on to `writeBlock` in large blocks, since
// each call crosses to another thread. A block's memory is used again.
export async function gatherBytes(produce, writeBlock) {
  const block = new Uint8Array(BLOCK_BYTES);
  let filled = 0;
  await produce(async bytes => {
    for (let at = 0; at < bytes.length;) {
      const piece = bytes.subarray(at, at + BLOCK_BYTES - filled);
      block.set(piece, filled);
      at += piece.length;
      filled = (filled + piece.length) % BLOCK_BYTES;
      if (filled === 0) {
        await writeBlock(block);
      }
    }
  });
  await writeBlock(block.subarray(0, filled));
}
