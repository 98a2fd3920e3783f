import type { Extent } from '../../pdf';

export interface Stack<T> extends Extent {
  items: T[];
}

/** Groups things that stand under one another, left to right. */
export function toStacks<T>(items: readonly T[], extentOf: (item: T) => Extent): Stack<T>[] {
  const stacks: Stack<T>[] = [];
  for (const item of [...items].sort((a, b) => extentOf(a).left - extentOf(b).left)) {
    const { left, right } = extentOf(item);
    const stack = stacks.at(-1);
    if (stack && left < stack.right) {
      stack.items.push(item);
      stack.right = Math.max(stack.right, right);
    } else stacks.push({ left, right, items: [item] });
  }
  return stacks;
}
