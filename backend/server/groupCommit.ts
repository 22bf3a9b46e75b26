/**
 * Lets the items that arrive in one turn of the event loop share a commit, and so a disk flush.
 * Each promise settles with its commit.
 */
export function groupCommit<Item>(commit: (items: Item[]) => void): (item: Item) => Promise<void> {
  let open: { items: Item[]; committed: Promise<void> } | null = null;
  return (item) => {
    if (!open) {
      const items: Item[] = [];
      const committed = new Promise((resolve) => setImmediate(resolve)).then(() => {
        open = null;
        commit(items);
      });
      open = { items, committed };
    }
    open.items.push(item);
    return open.committed;
  };
}
