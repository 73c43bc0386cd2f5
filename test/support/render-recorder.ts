// React's public Profiler reports only on subtrees that the app wraps in it. So this module reads
// each commit through the hook that React DevTools uses, which must exist before the renderer loads.

interface Fiber {
  type: { name?: string } | null;
  memoizedProps: { student?: { displayName: string } } | null;
  flags: number;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

const PERFORMED_WORK_FLAG = 1;

let renderCountsByRegion: Record<string, number> = {};

function getRegion({ type, memoizedProps }: Fiber, parentRegion: string) {
  if (type?.name === 'StudentCard') return `card ${memoizedProps?.student?.displayName}`;
  return type?.name === 'StateCounts' ? 'counts' : parentRegion;
}

function visitFiber(fiber: Fiber, parentRegion: string) {
  const region = getRegion(fiber, parentRegion);
  if (fiber.flags & PERFORMED_WORK_FLAG) {
    renderCountsByRegion[region] = (renderCountsByRegion[region] ?? 0) + 1;
  }
  // A subtree that React skipped keeps the flags of an earlier commit.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) visitFiber(child, region);
}

Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) =>
      visitFiber(root.current, 'elsewhere'),
  },
});

/** Returns how many components render during `action`: in each card, in the counts and elsewhere. */
export async function countRenders(action: () => Promise<void>) {
  renderCountsByRegion = {};
  await action();
  return { ...renderCountsByRegion };
}
