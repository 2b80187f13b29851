// A browser's backup lies among the kept files, and goes with those that no row
// owns. Its other exports are never stored.
export async function clearCachedFiles() {}
